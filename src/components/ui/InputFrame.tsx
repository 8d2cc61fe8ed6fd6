import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, tones} from '../../theme';
import {Row} from './Row';
import {SurfaceContext} from './SurfaceContext';

type Props = {
  children: ReactNode;
  isFocused?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
};

/** The white box of a field. The border is a separate layer, so that its width moves nothing. */
export const InputFrame: FC<Props> = ({
  children,
  isFocused,
  hasError,
  isDisabled,
}) => (
  <SurfaceContext value="card">
    <Row style={styles.frame}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isFocused && styles.focused,
          hasError && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      />
      <Row style={styles.content}>{children}</Row>
    </Row>
  </SurfaceContext>
);

const styles = StyleSheet.create({
  frame: {minHeight: sizes.input},
  content: {flex: 1, paddingHorizontal: 14},
  border: {
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  focused: {borderColor: colors.action, borderWidth: 2},
  invalid: {borderColor: tones.danger.text, borderWidth: 2},
  disabled: {backgroundColor: colors.border, borderColor: colors.border},
});
