import {useState, type FC} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radii, sizes} from '../../theme';
import {Field, type FieldProps} from './Field';
import {Text} from './Text';

type Props = Pick<FieldProps, 'label' | 'error'> & {
  value: string;
  onChangeText: (code: string) => void;
};

export const CODE_LENGTH = 6;

/** One invisible input over a box per digit, so that paste and SMS autofill enter the whole code. */
export const CodeField: FC<Props> = ({label, error, value, onChangeText}) => {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused
    ? Math.min(value.length, CODE_LENGTH - 1)
    : null;
  return (
    <Field isLabelHidden label={label} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[styles.box, index === activeIndex && styles.active]}>
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={text =>
            onChangeText(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: 6},
  box: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    borderRadius: radii.input,
    borderWidth: 2,
  },
  active: {borderColor: colors.text},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: colors.transparent},
});
