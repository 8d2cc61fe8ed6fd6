import type {FC} from 'react';
import {OptionGroup, type OptionGroupProps} from '../OptionGroup';
import {useFormField} from './useFormField';

type Props = Omit<OptionGroupProps<string>, 'value' | 'onChange' | 'error'> & {
  name: string;
};

export const FormOptionGroup: FC<Props> = ({name, ...fieldProps}) => {
  const {value, error, setValue} = useFormField<string | null>(name);
  return (
    <OptionGroup
      {...fieldProps}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
};
