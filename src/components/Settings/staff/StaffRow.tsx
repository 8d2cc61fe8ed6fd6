import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {formatPhone} from '../../../utils/phone';
import {Avatar, Badge, ListRow, Row} from '../../ui';

type Props = {member: Schemas['Staff']; isSelf: boolean};

const ROLE_TONES = {owner: 'brand', head: 'info', agent: 'neutral'} as const;

export const StaffRow = memo(({member, isSelf}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id, name, phone, role, active} = member;
  return (
    <ListRow
      leading={<Avatar name={name} tone={active ? undefined : 'neutral'} />}
      title={isSelf ? t('staff.self', {name}) : name}
      titleTone={active ? 'default' : 'secondary'}
      subtitle={phone ? formatPhone(phone) : t('staff.accountDeleted')}
      onPress={() => navigation.navigate('StaffForm', {staffId: id})}>
      <Row>
        {active ? (
          <Badge tone={ROLE_TONES[role]} label={t(`domain.role.${role}`)} />
        ) : (
          <Badge tone="danger" label={t('staff.inactive')} />
        )}
      </Row>
    </ListRow>
  );
});
