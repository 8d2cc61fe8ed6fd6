import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {colors, spacing, type Tone} from '../../theme';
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
    <View aria-hidden style={styles.indicator}>
      <Switch color={colors.brand} value={isOn} disabled={isDisabled} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  indicator: {pointerEvents: 'none'},
});
