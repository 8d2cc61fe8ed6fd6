import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {radii, sizes, tones, type Tone} from '../../theme';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
  /** Names the button that `onPress` makes of the badge. */
  accessibilityLabel?: string;
};

export const Badge: FC<Props> = ({
  label,
  tone = 'neutral',
  icon: Icon,
  onPress,
  accessibilityLabel = label,
}) => {
  // The outer row stops a column from stretching the pill.
  const pill = (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.pill, {backgroundColor: tones[tone].tint}]}>
        {Icon && <Icon color={tones[tone].text} size={sizes.iconSmall} />}
        <Text
          variant="caption"
          weight="medium"
          tone={tone}
          style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
};

const styles = StyleSheet.create({
  container: {maxWidth: '100%'},
  pill: {
    flexShrink: 1,
    borderRadius: radii.card,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: {flexShrink: 1},
  target: {alignItems: 'center', justifyContent: 'center'},
});
