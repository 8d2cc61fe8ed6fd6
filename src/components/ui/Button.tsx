import type {LucideIcon} from 'lucide-react-native';
import {useContext, type FC} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, radii, sizes, spacing, surfaces, tones} from '../../theme';
import {Column} from './Column';
import {SurfaceContext} from './SurfaceContext';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline' | 'danger' | 'link';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string | null;
  /** Replaces a `label` that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const PALETTES = {
  primary: {
    color: colors.textInverse,
    backgroundColor: colors.action,
    borderColor: colors.action,
  },
  outline: {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.action,
  },
  danger: {
    color: tones.danger.text,
    backgroundColor: colors.surface,
    borderColor: tones.danger.text,
  },
  disabled: {
    color: colors.textSecondary,
    backgroundColor: colors.border,
    borderColor: colors.border,
  },
};

export const Button: FC<Props> = ({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  accessibilityLabel = label,
  style,
}) => {
  const surfaceName = useContext(SurfaceContext);
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const isLink = variant === 'link';
  const {color, ...boxColors} = isLink
    ? {color: surfaces[surfaceName][isUnavailable ? 'textSecondary' : 'link']}
    : PALETTES[isUnavailable ? 'disabled' : variant];
  // A link on the orange card has the colour of the text around it.
  const isUnderlined = isLink && surfaceName === 'hero' && !isUnavailable;

  return (
    <Column gap="xs" style={[styles.container, style]}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[styles.content, !isLink && styles.box, boxColors]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          Icon && (
            <Column>
              <Icon color={color} size={sizes.icon} />
            </Column>
          )
        )}
        <Text
          variant={isLink ? 'label' : 'heading'}
          weight="medium"
          align="center"
          style={[styles.label, isUnderlined && styles.underlined, {color}]}>
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" tone="secondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: {maxWidth: '100%'},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  box: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    borderWidth: 1.5,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: {flexShrink: 1},
  underlined: {textDecorationLine: 'underline'},
});
