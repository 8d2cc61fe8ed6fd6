import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import RouteOff from 'lucide-react-native/icons/route-off';
import type {ComponentProps, FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {joinLabels} from '../../../utils/joinLabels';
import {ListCard, ListRow} from '../../ui';

const MAX_EXACT_FLAGGED_COUNT = 99;
const NAMED_LINE_COUNT = 3;

type Props = {
  dashboard: Schemas['Dashboard'];
  unassignedLines: {name: string}[];
};

/** What waits for a manager. Each row opens the screen that resolves it. */
export const AttentionList: FC<Props> = ({dashboard, unassignedLines}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {navigate} = useAppNavigation();
  const {flaggedCount, latestFlag, awaitingReviewCount, unclosedDays} =
    dashboard;
  const unlistedDayCount = dashboard.unclosedDayCount - unclosedDays.length;
  const rows: ComponentProps<typeof ListRow>[] = [];

  if (latestFlag) {
    rows.push({
      icon: Flag,
      tone: 'danger',
      title:
        flaggedCount > MAX_EXACT_FLAGGED_COUNT
          ? t('dashboard.manyFlagged')
          : t('dashboard.flagged', {count: flaggedCount}),
      subtitle: t(`flags.${latestFlag}.title`),
      onPress: () => navigate('FlaggedEntries'),
    });
  }
  if (awaitingReviewCount > 0) {
    rows.push({
      icon: ClipboardCheck,
      tone: 'info',
      title: t('dashboard.awaitingReview', {count: awaitingReviewCount}),
      onPress: () =>
        navigate('ManagerTabs', {
          screen: 'CloseReview',
          params: {status: 'submitted'},
        }),
    });
  }
  for (const {id, agentName, date} of unclosedDays) {
    rows.push({
      icon: CalendarClock,
      tone: 'warning',
      title: t('dashboard.unclosedDay', {date: formatDay(date)}),
      subtitle: agentName,
      onPress: () => navigate('DayDetail', {daySessionId: id}),
    });
  }
  if (unlistedDayCount > 0) {
    rows.push({
      icon: CalendarClock,
      tone: 'warning',
      title: t('dashboard.moreUnclosedDays', {count: unlistedDayCount}),
      onPress: () =>
        navigate('ManagerTabs', {
          screen: 'CloseReview',
          params: {status: 'open'},
        }),
    });
  }
  if (unassignedLines.length > 0) {
    rows.push({
      icon: RouteOff,
      tone: 'brand',
      title: t('dashboard.unassignedLines', {count: unassignedLines.length}),
      subtitle: joinLabels(
        unassignedLines.length <= NAMED_LINE_COUNT
          ? unassignedLines.map(({name}) => name).join(', ')
          : null,
        t('dashboard.notInDue'),
      ),
      onPress: () => navigate('ManagerTabs', {screen: 'Assign'}),
    });
  }

  return rows.length === 0 ? null : (
    <ListCard>
      {rows.map((row, index) => (
        <ListRow key={index} {...row} />
      ))}
    </ListCard>
  );
};
