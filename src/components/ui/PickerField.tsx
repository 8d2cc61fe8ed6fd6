import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import {Field, type FieldProps} from './Field';
import {InputFrame} from './InputFrame';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = FieldProps & {
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
};

/** A button that looks like a field. Its accessibility label is `<label>: <value>`. */
export const PickerField: FC<Props> = ({
  valueText,
  placeholder,
  icon: Icon,
  onPress,
  isDisabled,
  ...fieldProps
}) => {
  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={openPicker}>
        <InputFrame
          hasError={Boolean(fieldProps.error)}
          isDisabled={isDisabled}>
          <Text
            variant="heading"
            weight="regular"
            tone={valueText ? 'default' : 'secondary'}
            style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          <Icon color={colors.text} size={sizes.icon} />
        </InputFrame>
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: spacing.sm},
});
