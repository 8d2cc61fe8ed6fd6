import {getDayStatus, parseDaySessionId} from '@dinavaravu/domain';
import Check from 'lucide-react-native/icons/check';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DayBody} from '../../components/Agent/day/DayBody';
import {
  type DaySection,
  DaySectionControl,
} from '../../components/Agent/day/DaySectionControl';
import {SyncBadge} from '../../components/common/SyncBadge';
import {Button, EmptyState, Screen, StackHeader} from '../../components/ui';
import {selectDay} from '../../features/daySessions/selectors';
import {useDateFormat} from '../../hooks/useDateFormat';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

export const EarlierDayScreen: FC<AppScreenProps<'EarlierDay'>> = ({
  navigation,
  route,
}) => {
  const {daySessionId} = route.params;
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const day = useAppSelector(state => selectDay(state, daySessionId));
  const [section, setSection] = useState<DaySection>('close');
  const title = formatDay(parseDaySessionId(daySessionId).date);

  // An earlier day leaves the phone once it is approved.
  if (!day) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <EmptyState
          icon={Check}
          tone="success"
          title={t('domain.dayStatus.approved')}
          message={t('day.approvedMessage')}>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <DayBody
      day={day}
      section={section}
      header={
        <StackHeader
          title={title}
          subtitle={t(`domain.dayStatus.${getDayStatus(day.session)}`)}
          actions={<SyncBadge />}>
          <DaySectionControl day={day} value={section} onChange={setSection} />
        </StackHeader>
      }
    />
  );
};
