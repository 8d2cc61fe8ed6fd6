import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import type {LinePlan} from '../../../features/assignments/plan';
import {colors, sizes, spacing} from '../../../theme';
import {Badge, Card, Column, Row, Text, Touchable} from '../../ui';

type Props = {
  linePlan: LinePlan;
  caption: string;
  visitedCount: number;
  isEditable: boolean;
  /** True only inside a sortable grid. */
  isDraggable: boolean;
  onPress: () => void;
};

export const LineCard: FC<Props> = ({
  linePlan,
  caption,
  visitedCount,
  isEditable,
  isDraggable,
  onPress,
}) => {
  const {line, agentId, deactivatedAgent, isScheduled, isChanged, isDefault} =
    linePlan;
  const {t} = useTranslation();
  const isAgentMissing = agentId === null && isScheduled;
  const hasBadges =
    isChanged || isDefault || deactivatedAgent !== null || visitedCount > 0;
  return (
    <Card isHighlighted={isAgentMissing} style={styles.card}>
      {isDraggable && (
        <Sortable.Handle>
          <View
            aria-label={t('assign.dragLine', {line: line.name})}
            style={styles.handle}>
            <GripVertical color={colors.textSecondary} size={sizes.icon} />
          </View>
        </Sortable.Handle>
      )}
      <Touchable
        disabled={!isEditable}
        onPress={() => onPress()}
        style={[styles.content, !isDraggable && styles.inset]}>
        <Row>
          <Column isFlexible>
            <Text variant="label">{line.name}</Text>
          </Column>
          {isEditable && isAgentMissing && (
            <Badge tone="accent" label={t('assign.pickAgent')} />
          )}
          {isEditable && !isAgentMissing && (
            <Text variant="label" tone="link">
              {t(agentId ? 'common.change' : 'assign.pickAgent')}
            </Text>
          )}
        </Row>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
        {hasBadges && (
          <Row isWrapping gap="xs" style={styles.badges}>
            {isChanged && (
              <Badge tone="warning" label={t('assign.notPublished')} />
            )}
            {isDefault && (
              <Badge icon={Repeat} label={t('assign.defaultAgent')} />
            )}
            {deactivatedAgent && !isChanged && (
              <Badge
                tone="danger"
                label={t('assign.agentDeactivated', {
                  name: deactivatedAgent.name,
                })}
              />
            )}
            {visitedCount > 0 && (
              <Badge
                tone="success"
                label={t('assign.visited', {visitedCount})}
              />
            )}
          </Row>
        )}
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0},
  handle: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {flex: 1, gap: 2, paddingVertical: 10, paddingRight: spacing.md},
  inset: {paddingLeft: spacing.lg},
  badges: {paddingTop: 2},
});
