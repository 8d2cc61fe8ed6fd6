import type {FC, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {
  colors,
  getFontFamily,
  sizes,
  typography,
  type FontWeight,
} from '../../theme';

export type InputProps = TextInputProps & {
  weight?: FontWeight;
  ref?: Ref<TextInput>;
};

/** An unframed text input whose font follows the script of its content. */
export const Input: FC<InputProps> = ({weight, style, ...inputProps}) => {
  const {value, placeholder = ''} = inputProps;
  const fontFamily = value
    ? getFontFamily(value, weight)
    : getFontFamily(placeholder);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      {...inputProps}
      style={[styles.input, {fontFamily}, style]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontSize: typography.heading.fontSize,
    includeFontPadding: false,
  },
});
