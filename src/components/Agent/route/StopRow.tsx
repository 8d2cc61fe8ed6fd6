import {formatPaise} from '@dinavaravu/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectRouteNumbersById} from '../../../features/records/customerSelectors';
import {selectLinesById} from '../../../features/records/lineSelectors';
import type {RouteStop} from '../../../features/route/routeStop';
import {isQuickCollectable} from '../../../features/visit/thunks';
import {useAppSelector} from '../../../store/hooks';
import type {SyncState} from '../../../store/outboxItem';
import {colors, radii, sizes, spacing} from '../../../theme';
import {ENTRY_KIND_STYLES} from '../../common/recordStyles';
import {
  AmountText,
  Card,
  Column,
  IconTile,
  Row,
  Text,
  Touchable,
} from '../../ui';
import {StopBadges} from './StopBadges';

const VISITED_STYLES = {
  collected: ENTRY_KIND_STYLES.full,
  skipped: ENTRY_KIND_STYLES.skip,
};

const TILE_GAP = 10;

type Props = {
  stop: RouteStop;
  isNext: boolean;
  syncState?: SyncState;
  onOpen: (customerId: string) => void;
  /** Turns the due amount of a pending stop into a button. */
  onCollect?: (customerId: string) => void;
};

export const StopRow = memo<Props>(
  ({stop, isNext, syncState, onOpen, onCollect}) => {
    const {t} = useTranslation();
    const {id, name, lineId} = stop.customer;
    const routeNumber = useAppSelector(state =>
      selectRouteNumbersById(state).get(id),
    );
    const line = useAppSelector(state => selectLinesById(state).get(lineId));
    const hasCollectButton =
      onCollect !== undefined && isQuickCollectable(stop);
    const isCollected = stop.status === 'collected';
    const badgeProps = {stop, isNext, syncState};

    return (
      <Card isHighlighted={isNext} style={styles.card}>
        <Row align="flex-start" gap="xs">
          <Touchable onPress={() => onOpen(id)} style={styles.content}>
            {stop.status === 'pending' ? (
              <IconTile
                text={String(routeNumber ?? '')}
                tone={isNext ? 'accent' : 'neutral'}
              />
            ) : (
              <IconTile {...VISITED_STYLES[stop.status]} />
            )}
            <Column isFlexible>
              <Row isWrapping align="flex-start" style={styles.textRow}>
                <Text variant="heading" style={styles.name}>
                  {name}
                </Text>
                {!hasCollectButton && (
                  <AmountText
                    variant="heading"
                    tone={isCollected ? 'success' : 'default'}
                    paise={isCollected ? stop.collectedAmount : stop.dueAmount}
                  />
                )}
              </Row>
              <Row isWrapping justify="space-between" style={styles.textRow}>
                <Text
                  variant="caption"
                  tone="secondary"
                  style={hasCollectButton && styles.fullWidth}>
                  {line?.area || line?.name}
                </Text>
                <Text variant="caption" tone="secondary">
                  {stop.outstanding > 0
                    ? t('route.balance', {
                        amount: formatPaise(stop.outstanding),
                      })
                    : t('domain.loanClosed')}
                </Text>
              </Row>
              {!hasCollectButton && (
                <StopBadges {...badgeProps} style={styles.badges} />
              )}
            </Column>
          </Touchable>
          {hasCollectButton && (
            // The key stops a recycled row from passing a touch in progress to another customer.
            <Touchable
              key={id}
              aria-label={t('route.collectFrom', {
                name,
                amount: formatPaise(stop.dueAmount),
              })}
              onPress={() => onCollect(id)}
              style={styles.collectButton}>
              <AmountText
                tone="inverse"
                weight="semiBold"
                paise={stop.dueAmount}
              />
            </Touchable>
          )}
        </Row>
        {hasCollectButton && (
          <StopBadges {...badgeProps} style={styles.badgesUnderButton} />
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: TILE_GAP,
    padding: spacing.md,
  },
  fullWidth: {width: '100%'},
  textRow: {rowGap: 0},
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 112},
  badges: {marginTop: spacing.xs},
  badgesUnderButton: {
    marginTop: -spacing.sm,
    paddingLeft: spacing.md + sizes.tile + TILE_GAP,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  collectButton: {
    justifyContent: 'center',
    margin: spacing.md,
    marginLeft: -spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.action,
    borderRadius: radii.chip,
  },
});
