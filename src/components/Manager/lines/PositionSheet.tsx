import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {getCurrentPosition} from '../../../features/customers/routePosition';
import {OptionSheet} from '../../ui';
import {usePositionOptions} from '../customers/usePositionOptions';

type Props = {
  customer: Schemas['Customer'];
  /** The whole line, in route order. */
  customers: Schemas['Customer'][];
  onChange: (position: string) => void;
  onClose: () => void;
};

export const PositionSheet: FC<Props> = ({
  customer,
  customers,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const options = usePositionOptions(customers, customer.id);
  return (
    <OptionSheet
      {...sheetProps}
      isVisible
      title={t('customers.form.position')}
      subtitle={customer.name}
      options={options}
      value={getCurrentPosition(customers, customer.id)}
    />
  );
};
