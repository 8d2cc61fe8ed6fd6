import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {
  FIRST_POSITION,
  LAST_POSITION,
} from '../../../features/customers/routePosition';
import {joinLabels} from '../../../utils/joinLabels';
import type {Option} from '../../ui';

/** Lists the positions that a customer can take among `lineCustomers`, which are in route order. */
export const usePositionOptions = (
  lineCustomers: readonly Schemas['Customer'][],
  customerId: string,
): Option[] => {
  const {t} = useTranslation();
  return useMemo(
    () => [
      {value: FIRST_POSITION, label: t('customers.position.first')},
      {value: LAST_POSITION, label: t('customers.position.last')},
      ...lineCustomers
        .map(({id, name, address}, index) => ({
          value: id,
          label: t('customers.position.after', {name}),
          description: joinLabels(
            t('customers.position.number', {number: index + 1}),
            address,
          ),
        }))
        .filter(option => option.value !== customerId),
    ],
    [t, lineCustomers, customerId],
  );
};
