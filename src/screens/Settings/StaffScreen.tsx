import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {type FC, useMemo} from 'react';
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
import {selectStaff} from '../../features/records/cacheSelectors';
import {buildStaffRows} from '../../features/staff/staffRows';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

export const StaffScreen: FC<AppScreenProps<'Staff'>> = ({navigation}) => {
  const {t} = useTranslation();
  const staff = useAppSelector(selectStaff);
  const rows = useMemo(() => buildStaffRows(staff), [staff]);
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
        {...useSyncRefresh()}
        variant="plain"
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({item}) => <StaffRow row={item} />}
        ListFooterComponent={
          staff.length === 1 ? (
            <EmptyState
              icon={Users}
              title={t('staff.emptyTitle')}
              message={t('staff.emptyMessage')}
            />
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({footer: {flexGrow: 1}});
