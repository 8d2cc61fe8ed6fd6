import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, EmptyState} from '../../ui';

export const NoAgentsState: FC = () => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <EmptyState
      isCompact
      icon={CalendarCheck}
      title={t('dashboard.emptyTitle')}
      message={t('dashboard.emptyMessage')}>
      <Button
        label={t('dashboard.steps.assignment.action')}
        onPress={() => navigate('ManagerTabs', {screen: 'Assign'})}
      />
    </EmptyState>
  );
};
