import type {FC, ReactNode} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {SurfaceContext} from './SurfaceContext';
import {ToastHost} from './ToastHost';

type Props = {
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
};

/**
 * The modal layer of sheets and dialogs. The backdrop and Android's Back button call `onClose`.
 * React Native's `Modal` keeps the Formik and navigation contexts, which a portal would lose.
 */
export const Overlay: FC<Props> = ({label, position, onClose, children}) => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  // A tap that is meant to hide the keyboard must not discard what was typed.
  const handleBackdropPress = (): void =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            position === 'center' && styles.centered,
            {paddingTop: insets.top + spacing.xl},
          ]}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <SurfaceContext value="card">{children}</SurfaceContext>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  content: {flex: 1, justifyContent: 'flex-end'},
  centered: {justifyContent: 'center', padding: spacing.xl},
});
