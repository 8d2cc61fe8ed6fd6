import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {spacing} from '../../../theme';
import {Avatar, Badge, Column, Row, Text} from '../../ui';

type Props = {agent: Schemas['Staff']; caption: string};

export const AgentHeading: FC<Props> = ({agent, caption}) => {
  const {t} = useTranslation();
  return (
    <Row role="group" aria-label={agent.name} gap="md" style={styles.heading}>
      <Avatar name={agent.name} />
      <Column isFlexible>
        <Row isWrapping style={styles.name}>
          <Text role="heading" variant="label">
            {agent.name}
          </Text>
          {agent.role !== 'agent' && (
            <Badge tone="plain" label={t(`domain.role.${agent.role}`)} />
          )}
        </Row>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.xs},
  name: {rowGap: 0},
});
