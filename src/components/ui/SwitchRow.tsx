import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing, type Tone} from '../../theme';
import {Column} from './Column';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, so that it is one large target with one accessibility label. */
export const SwitchRow: FC<Props> = ({
  label,
  description,
  icon,
  tone,
  isOn,
  onChange,
  isDisabled,
}) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={isOn}
    accessibilityHint={description}
    disabled={isDisabled}
    onPress={() => onChange(!isOn)}
    style={styles.row}>
    <Column isFlexible>
      <ListRow title={label} subtitle={description} icon={icon} tone={tone} />
    </Column>
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        isDisabled && styles.disabled,
      ]}>
      <View style={styles.thumb}>
        {isOn && <Check color={colors.text} size={sizes.iconSmall} />}
      </View>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.brand},
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  disabled: {opacity: 0.4},
});
