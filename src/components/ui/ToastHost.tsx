import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import {useEffect, type FC} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import {colors, radii, shadows, spacing} from '../../theme';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Text} from './Text';

const ICONS = {success: Check, danger: CircleAlert, info: Info};
const DURATIONS_MS = {success: 3000, danger: 6000, info: 4000};

type ToastTone = keyof typeof ICONS;

let visibleToast: ToastShowParams | null = null;

/** Shows translated text briefly at the top of the screen. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  visibleToast = {
    type: 'message',
    text1: message,
    props: {tone},
    visibilityTime: DURATIONS_MS[tone],
    onHide: () => {
      visibleToast = null;
    },
  };
  Toast.show(visibleToast);
  AccessibilityInfo.announceForAccessibility(message);
}

const toastConfig: ToastConfig = {
  message: ({text1, isVisible, props}: ToastConfigParams<{tone: ToastTone}>) =>
    isVisible && (
      <Row role="alert" gap="md" style={styles.toast}>
        <IconTile icon={ICONS[props.tone]} tone={props.tone} />
        <Text variant="label" tone="inverse" style={styles.message}>
          {text1}
        </Text>
      </Row>
    ),
};

/** Mounted at the root and in each modal, which covers the root. A toast never intercepts a touch. */
export const ToastHost: FC = () => {
  const insets = useSafeAreaInsets();

  // A closing modal passes its toast to the host under it.
  useEffect(
    () => () => {
      if (visibleToast) {
        Toast.show(visibleToast);
      }
    },
    [],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        type="message"
        config={toastConfig}
        swipeable={false}
        topOffset={insets.top + spacing.sm}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  host: {pointerEvents: 'none'},
  toast: {
    alignSelf: 'stretch',
    pointerEvents: 'none',
    marginHorizontal: spacing.gutter,
    padding: spacing.sm,
    backgroundColor: colors.tabBar,
    borderRadius: radii.card,
    boxShadow: shadows.toast,
  },
  message: {flex: 1, marginRight: spacing.sm},
});
