import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {formatPhone} from '../../../utils/phone';
import {Avatar, Badge, Column, Row, Text} from '../../ui';

export const ProfileRow: FC<{member: Schemas['Staff']}> = ({member}) => {
  const {t} = useTranslation();
  return (
    <Row gap="md">
      <Avatar name={member.name} size={48} />
      <Row isWrapping justify="space-between" gap="xs" style={styles.details}>
        <Column style={styles.titles}>
          <Text variant="heading">{member.name}</Text>
          <Text variant="caption" tone="secondary">
            {member.phone && formatPhone(member.phone)}
          </Text>
        </Column>
        <Badge tone="brand" label={t(`domain.role.${member.role}`)} />
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({details: {flex: 1}, titles: {flexShrink: 1}});
