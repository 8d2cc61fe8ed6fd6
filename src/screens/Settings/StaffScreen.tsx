import {ROLES} from '@dinavaravu/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {StaffRow} from '../../components/Settings/staff/StaffRow';
import {
  Button,
  EmptyState,
  Screen,
  ScreenList,
  StackHeader,
} from '../../components/ui';
import {
  selectCurrentStaff,
  selectStaff,
} from '../../features/records/cacheSelectors';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';

export const StaffScreen: FC<AppScreenProps<'Staff'>> = ({navigation}) => {
  const {t} = useTranslation();
  const currentStaffId = useAppSelector(selectCurrentStaff).id;
  const staff = [...useAppSelector(selectStaff)].sort(
    (first, second) =>
      Number(second.active) - Number(first.active) ||
      ROLES.indexOf(first.role) - ROLES.indexOf(second.role),
  );
  const activeCount = staff.filter(member => member.active).length;

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('staff.title')}
          subtitle={t('staff.activeCount', {activeCount})}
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
      <ScreenList
        variant="grouped"
        data={staff}
        keyExtractor={member => member.id}
        renderItem={({item}) => (
          <StaffRow member={item} isSelf={item.id === currentStaffId} />
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          staff.length === 1 ? (
            <EmptyState
              icon={Users}
              title={t('staff.emptyTitle')}
              message={t('staff.emptyMessage')}
            />
          ) : null
        }
        {...useSyncRefresh()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({footer: {paddingTop: spacing.xl}});
