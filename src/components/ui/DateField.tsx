import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../hooks/useDateFormat';
import {DateSheet} from './DateSheet';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';
import type {DateLimits} from './types';

export type DateFieldProps = FieldProps &
  DateLimits & {
    /** A `YYYY-MM-DD` date. */
    value: string | null;
    onChange: (date: string) => void;
    isDisabled?: boolean;
  };

export const DateField: FC<DateFieldProps> = ({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarIcon}
        valueText={value ? formatDate(value) : undefined}
        placeholder={t('common.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        isVisible={isOpen}
        title={fieldProps.label}
        value={value}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
