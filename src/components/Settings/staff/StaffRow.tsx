import {formatCount} from '@dinavaravu/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectCurrentStaff} from '../../../features/records/cacheSelectors';
import type {StaffListRow} from '../../../features/staff/staffRows';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {spacing} from '../../../theme';
import {formatPhone} from '../../../utils/phone';
import {Avatar, ListCardItem, ListRow, SectionHeader} from '../../ui';

export const StaffRow = memo<{row: StaffListRow}>(({row}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const currentStaffId = useAppSelector(selectCurrentStaff).id;
  if (row.type === 'heading') {
    return (
      <View style={styles.spaced}>
        <SectionHeader
          variant="label"
          title={
            row.key === 'inactive'
              ? t('staff.inactive')
              : t(`domain.role.${row.key}`)
          }
          caption={formatCount(row.memberCount)}
        />
      </View>
    );
  }
  const {id, name, phone, active} = row.member;
  return (
    <View style={row.isLast && styles.spaced}>
      <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
        <ListRow
          leading={<Avatar name={name} tone={active ? undefined : 'neutral'} />}
          title={id === currentStaffId ? t('staff.self', {name}) : name}
          titleTone={active ? 'default' : 'secondary'}
          subtitle={phone ? formatPhone(phone) : t('staff.accountDeleted')}
          onPress={() => navigation.navigate('StaffForm', {staffId: id})}
        />
      </ListCardItem>
    </View>
  );
});

const styles = StyleSheet.create({spaced: {paddingBottom: spacing.md}});
