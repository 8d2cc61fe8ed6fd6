import {ROLES} from '@dinavaravu/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StaffSection} from '../../components/Settings/staff/StaffSection';
import {Button, EmptyState, Screen, StackHeader} from '../../components/ui';
import {selectStaff} from '../../features/records/cacheSelectors';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

export const StaffScreen: FC<AppScreenProps<'Staff'>> = ({navigation}) => {
  const {t} = useTranslation();
  const staff = useAppSelector(selectStaff);
  const activeStaff = staff.filter(member => member.active);

  return (
    <Screen
      {...useSyncRefresh()}
      header={
        <StackHeader
          title={t('staff.title')}
          subtitle={t('staff.activeCount', {activeCount: activeStaff.length})}
        />
      }
      footer={
        <Button
          icon={UserPlus}
          label={t('staff.invite')}
          disabledReason={useReadOnlyReason()}
          onPress={() => navigation.navigate('StaffForm')}
        />
      }>
      {ROLES.map(role => (
        <StaffSection
          key={role}
          title={t(`domain.role.${role}`)}
          members={activeStaff.filter(member => member.role === role)}
        />
      ))}
      <StaffSection
        title={t('staff.inactive')}
        members={staff.filter(member => !member.active)}
      />
      {staff.length === 1 && (
        <EmptyState
          icon={Users}
          title={t('staff.emptyTitle')}
          message={t('staff.emptyMessage')}
        />
      )}
    </Screen>
  );
};
