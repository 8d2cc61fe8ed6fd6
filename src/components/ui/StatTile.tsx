import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, type Tone} from '../../theme';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Text} from './Text';

type Props = {
  label: string;
  value: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
};

/** One headline figure. Lay tiles out with `SplitRow`. */
export const StatTile: FC<Props> = ({label, value, icon, tone, onPress}) => (
  <Card
    onPress={onPress}
    accessibilityLabel={`${label}: ${value}`}
    style={styles.tile}>
    <Row justify="space-between">
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <IconTile icon={icon} tone={tone} />
    </Row>
    <Text variant="title">{value}</Text>
  </Card>
);

const styles = StyleSheet.create({
  // A shared minWidth gives tiles the same flex basis, so the columns of adjacent rows align.
  tile: {minWidth: 135, gap: spacing.xs},
  label: {flexShrink: 1},
});
