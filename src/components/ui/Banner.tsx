import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radii, sizes, spacing, tones} from '../../theme';
import {Column} from './Column';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DEFAULT_ICONS = {
  info: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type Props = {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: LucideIcon;
  trailing?: ReactNode;
  action?: {label: string; onPress: () => void};
};

export const Banner: FC<Props> = ({
  message,
  title,
  tone = 'info',
  icon: Icon = DEFAULT_ICONS[tone],
  trailing,
  action,
}) => (
  <Row
    role={tone === 'danger' ? 'alert' : 'status'}
    aria-live="polite"
    gap="md"
    style={[styles.banner, {backgroundColor: tones[tone].tint}]}>
    <Icon color={tones[tone].text} size={sizes.icon} />
    <Column isFlexible>
      {title ? (
        <Text weight="semiBold" tone={tone}>
          {title}
        </Text>
      ) : null}
      <Text tone={tone}>{message}</Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text weight="semiBold" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Column>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  banner: {borderRadius: radii.input, padding: spacing.md},
  action: {
    justifyContent: 'center',
    marginBottom: -spacing.md,
    marginTop: -spacing.sm,
    paddingVertical: spacing.md,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
