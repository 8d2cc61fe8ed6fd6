import Wallet from 'lucide-react-native/icons/wallet';
import {type FC, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DayBody} from '../../components/Agent/day/DayBody';
import {
  type DaySection,
  DaySectionControl,
} from '../../components/Agent/day/DaySectionControl';
import {OpenDayButton} from '../../components/Agent/OpenDayButton';
import {StatusBanners} from '../../components/common/StatusBanners';
import {SyncBadge} from '../../components/common/SyncBadge';
import {EmptyState, Screen, TabHeader} from '../../components/ui';
import {
  type Day,
  selectDay,
  selectTodaySessionId,
} from '../../features/daySessions/selectors';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import type {AgentTabProps} from '../../navigation/types';
import type {RootState} from '../../store/createStore';
import {useAppSelector} from '../../store/hooks';

const selectToday = (state: RootState): Day | null =>
  selectDay(state, selectTodaySessionId(state));

export const DayScreen: FC<AgentTabProps<'Day'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useDateFormat();
  const date = formatDay(useAppSelector(selectBusinessDate));
  const day = useFocusedSelector(selectToday);
  const requestedSection = route.params?.section;
  const [section, setSection] = useState<DaySection>(
    requestedSection ?? 'expenses',
  );

  // The parameter is cleared, so that the same request works again later.
  useEffect(() => {
    if (requestedSection) {
      setSection(requestedSection);
      navigation.setParams({section: undefined});
    }
  }, [navigation, requestedSection]);

  const header = (
    <TabHeader
      title={t('tabs.day')}
      subtitle={
        day
          ? t('day.openedAt', {date, time: formatTime(day.session.openedAt)})
          : date
      }
      actions={<SyncBadge />}>
      {day && (
        <DaySectionControl day={day} value={section} onChange={setSection} />
      )}
    </TabHeader>
  );

  return day ? (
    <DayBody key={day.session.id} day={day} section={section} header={header} />
  ) : (
    <Screen header={header}>
      <StatusBanners />
      <EmptyState
        icon={Wallet}
        title={t('domain.dayStatus.not_opened')}
        message={t('day.notOpenedMessage')}>
        <OpenDayButton />
      </EmptyState>
    </Screen>
  );
};
