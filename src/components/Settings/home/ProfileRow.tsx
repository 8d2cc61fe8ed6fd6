import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {formatPhone} from '../../../utils/phone';
import {Avatar, Badge, Column, Row, Text} from '../../ui';

export const ProfileRow: FC<{member: Schemas['Staff']}> = ({member}) => {
  const {t} = useTranslation();
  return (
    <Row gap="md">
      <Avatar name={member.name} size={48} />
      <Column isFlexible>
        <Text variant="heading">{member.name}</Text>
        <Row isWrapping justify="space-between" gap="xs">
          <Text variant="caption" tone="secondary">
            {member.phone && formatPhone(member.phone)}
          </Text>
          <Badge tone="brand" label={t(`domain.role.${member.role}`)} />
        </Row>
      </Column>
    </Row>
  );
};
