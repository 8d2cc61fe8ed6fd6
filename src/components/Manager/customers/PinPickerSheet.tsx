import {type Coordinates, getCoordinates} from '@dinavaravu/domain';
import {useFormikContext} from 'formik';
import Check from 'lucide-react-native/icons/check';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CustomerValues} from '../../../features/customers/customerForm';
import {selectLineCustomers} from '../../../features/customers/selectors';
import {selectCustomers} from '../../../features/records/customerSelectors';
import {useAppSelector} from '../../../store/hooks';
import {BottomSheet, Button} from '../../ui';
import {PinMap} from './PinMap';

type Props = {onPick: (pin: Coordinates | null) => void; onClose: () => void};

/** Belongs inside the customer form. Without a pin, the map opens near the line's other customers. */
export const PinPickerSheet: FC<Props> = ({onPick, onClose}) => {
  const {t} = useTranslation();
  const {values} = useFormikContext<CustomerValues>();
  const [pin, setPin] = useState(values.pin);
  const nearbyCustomer = useAppSelector(
    state =>
      selectLineCustomers(state, values.lineId).find(getCoordinates) ??
      selectCustomers(state).find(getCoordinates),
  );

  const confirmPin = (): void => {
    onPick(pin);
    onClose();
  };

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('customers.pin.label')}
      subtitle={t('customers.pin.mapHint')}
      footer={
        <Button
          icon={Check}
          label={t('customers.pin.confirm')}
          isDisabled={!pin}
          onPress={confirmPin}
        />
      }
      onClose={onClose}>
      <PinMap
        customerName={values.name}
        pin={pin}
        initialCenter={getCoordinates(nearbyCustomer ?? {}) ?? undefined}
        onMapPress={setPin}
      />
    </BottomSheet>
  );
};
