import {useFormikContext} from 'formik';
import {type FC, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type CustomerValues,
  findByName,
  findByPhone,
} from '../../../features/customers/customerForm';
import {selectLineCustomers} from '../../../features/customers/selectors';
import {selectCustomers} from '../../../features/records/customerSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {Banner} from '../../ui';

/** Warns of another customer with the typed phone number, or with the typed name on the same line. */
export const DuplicateWarning: FC<{customerId: string}> = ({customerId}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {values, initialValues} = useFormikContext<CustomerValues>();
  const {name, phone, lineId} = values;
  const customers = useAppSelector(selectCustomers);
  const lineCustomers = useAppSelector(state =>
    selectLineCustomers(state, lineId),
  );
  const phoneMatch = useMemo(
    () => findByPhone(customers, phone),
    [customers, phone],
  );
  const nameMatch = useMemo(
    () => findByName(lineCustomers, name),
    [lineCustomers, name],
  );

  const duplicate = [phoneMatch, nameMatch].find(
    match => match && match.id !== customerId,
  );
  const isEdited =
    name !== initialValues.name ||
    phone !== initialValues.phone ||
    lineId !== initialValues.lineId;
  if (!duplicate || !isEdited) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t(
        duplicate === phoneMatch
          ? 'customers.duplicate.phone'
          : 'customers.duplicate.name',
        {name: duplicate.name},
      )}
      action={{
        label: t('customers.duplicate.open'),
        onPress: () => navigation.push('Customer', {customerId: duplicate.id}),
      }}
    />
  );
};
