import {formatCount} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectCurrentStaff} from '../../../features/records/cacheSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {formatPhone} from '../../../utils/phone';
import {Avatar, ListCard, ListRow, SectionHeader} from '../../ui';

type Props = {title: string; members: Schemas['Staff'][]};

export const StaffSection: FC<Props> = ({title, members}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const currentStaffId = useAppSelector(selectCurrentStaff).id;
  if (members.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        variant="label"
        title={title}
        caption={formatCount(members.length)}
      />
      <ListCard>
        {members.map(({id, name, phone, active}) => (
          <ListRow
            key={id}
            leading={
              <Avatar name={name} tone={active ? undefined : 'neutral'} />
            }
            title={id === currentStaffId ? t('staff.self', {name}) : name}
            titleTone={active ? 'default' : 'secondary'}
            subtitle={phone ? formatPhone(phone) : t('staff.accountDeleted')}
            onPress={() => navigation.navigate('StaffForm', {staffId: id})}
          />
        ))}
      </ListCard>
    </>
  );
};
