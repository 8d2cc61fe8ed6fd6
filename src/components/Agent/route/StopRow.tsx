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
  estimateLongestWordWidth,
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
const NAME_INSET = spacing.md + sizes.tile + TILE_GAP;
const MIN_NAME_WIDTH = 112;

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
    // The amount or its button moves under the name rather than break one of its words.
    const wordWidth = estimateLongestWordWidth(name, 'heading');
    const nameStyle = {flexBasis: Math.max(wordWidth, MIN_NAME_WIDTH)};
    const contentStyle = {flexBasis: NAME_INSET + wordWidth + spacing.md};

    return (
      <Card isHighlighted={isNext} style={styles.card}>
        <Row isWrapping justify="flex-end" gap="xs" style={styles.wrappingRow}>
          <Touchable
            onPress={() => onOpen(id)}
            style={[styles.content, contentStyle]}>
            {stop.status === 'pending' ? (
              <IconTile
                text={String(routeNumber ?? '')}
                tone={isNext ? 'accent' : 'neutral'}
              />
            ) : (
              <IconTile {...VISITED_STYLES[stop.status]} />
            )}
            <Column isFlexible>
              <Row
                isWrapping
                align="flex-start"
                justify="flex-end"
                style={styles.wrappingRow}>
                <Text variant="heading" style={[styles.name, nameStyle]}>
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
              <Row
                isWrapping
                justify="space-between"
                style={styles.wrappingRow}>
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
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: TILE_GAP,
    padding: spacing.md,
  },
  fullWidth: {width: '100%'},
  wrappingRow: {rowGap: 0},
  name: {flexGrow: 1, flexShrink: 1},
  badges: {marginTop: spacing.xs},
  badgesUnderButton: {
    marginTop: -spacing.sm,
    paddingLeft: NAME_INSET,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  collectButton: {
    justifyContent: 'center',
    marginRight: spacing.md,
    marginBottom: spacing.md,
    marginLeft: -spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.action,
    borderRadius: radii.chip,
  },
});
