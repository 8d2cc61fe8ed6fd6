import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from './IconButton';
import {Input} from './Input';
import {Row} from './Row';

type Props = {
  /** The accessibility label of the number. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
};

/** A non-negative integer that can be stepped or typed. */
export const Stepper: FC<Props> = ({
  label,
  value,
  onChange,
  min = 0,
  max = 99_999,
}) => {
  const {t} = useTranslation();
  // Holds text that is empty or below `min` while the user is still typing.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  const changeValue = (nextValue: number) => {
    setIncompleteText(null);
    onChange(Math.min(Math.max(nextValue, min), max));
  };

  const changeText = (text: string) => {
    const digits = text.replace(/\D/g, '');
    changeValue(Number(digits));
    if (digits === '' || Number(digits) < min) {
      setIncompleteText(digits);
    }
  };

  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        label={t('common.decrease', {label})}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Row style={styles.number}>
        <Input
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          weight="semiBold"
          value={incompleteText ?? String(value)}
          onChangeText={changeText}
          onBlur={() => setIncompleteText(null)}
          style={styles.input}
        />
      </Row>
      <IconButton
        icon={Plus}
        label={t('common.increase', {label})}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  number: {width: 52},
  input: {textAlign: 'center'},
});
