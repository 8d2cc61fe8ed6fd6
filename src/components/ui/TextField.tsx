import {useState, type FC, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Field, type FieldProps} from './Field';
import {Input, type InputProps} from './Input';
import {InputFrame} from './InputFrame';
import {Text} from './Text';

export type TextFieldProps = FieldProps &
  Omit<InputProps, 'style' | 'editable' | 'readOnly'> & {
    /** Fixed text before the input, such as `+91`. */
    prefix?: string;
    trailing?: ReactNode;
    isDisabled?: boolean;
  };

export const TextField: FC<TextFieldProps> = ({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  prefix,
  trailing,
  isDisabled,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}>
      <InputFrame
        isFocused={isFocused}
        hasError={Boolean(error)}
        isDisabled={isDisabled}>
        {prefix ? (
          <Text
            variant="heading"
            weight={inputProps.weight ?? 'regular'}
            style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <Input
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
};

const styles = StyleSheet.create({
  prefix: {marginRight: -spacing.xs},
  multiline: {
    minHeight: 76,
    maxHeight: 140,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
