import {formatPaise} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';
import type {ComponentProps, FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {isVisitNeeded, type RouteStop} from '../../../features/route/routeStop';
import {useDateFormat} from '../../../hooks/useDateFormat';
import type {SyncState} from '../../../store/outboxItem';
import {describeEntry, ENTRY_KIND_STYLES} from '../../common/recordStyles';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {Badge, Row} from '../../ui';

type Props = {
  stop: RouteStop;
  isNext: boolean;
  syncState?: SyncState;
  style: StyleProp<ViewStyle>;
};
type BadgeProps = ComponentProps<typeof Badge>;

/** One badge per distinct outcome. A payment hides an earlier skip of the same loan. */
function listOutcomeBadges(t: TFunction, stop: RouteStop): BadgeProps[] {
  const entries = stop.loans.flatMap(loan =>
    loan.entries.filter(
      entry => loan.status === 'skipped' || entry.kind !== 'skip',
    ),
  );
  const kindsByLabel = new Map(
    entries.map(entry => [
      entry.skipReason
        ? t('route.skippedBecause', {
            reason: t(`domain.skipReason.${entry.skipReason}`),
          })
        : describeEntry(t, entry),
      entry.kind,
    ]),
  );
  return [...kindsByLabel].map(([label, kind]) => ({
    label,
    tone: ENTRY_KIND_STYLES[kind].tone,
  }));
}

export const StopBadges: FC<Props> = ({stop, isNext, syncState, style}) => {
  const {t} = useTranslation();
  const {formatDayMonth} = useDateFormat();
  const [nextDueDate] = stop.loans
    .flatMap(loan => (loan.status === 'pending' && loan.nextDueDate) || [])
    .sort();

  const badges = listOutcomeBadges(t, stop);
  if (isNext) {
    badges.unshift({tone: 'brand', label: t('route.next')});
  }
  if (stop.loans.length > 1) {
    badges.push({
      tone: 'info',
      label: t('route.loanCount', {loanCount: stop.loans.length}),
    });
  }
  if (stop.overdueAmount > 0) {
    badges.push({
      tone: 'warning',
      label: t('loans.overdueAmount', {
        amount: formatPaise(stop.overdueAmount),
      }),
    });
  }
  if (nextDueDate && !stop.loans.some(isVisitNeeded)) {
    badges.push({
      label: t('route.nextDue', {date: formatDayMonth(nextDueDate)}),
    });
  }
  if (syncState) {
    badges.push({
      ...SYNC_STATUS_STYLES[syncState],
      label: t(`domain.syncState.${syncState}`),
    });
  }

  return (
    badges.length > 0 && (
      <Row isWrapping gap="xs" style={style}>
        {badges.map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    )
  );
};
