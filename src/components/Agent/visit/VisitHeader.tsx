import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectRouteNumbersById} from '../../../features/records/customerSelectors';
import {useAppSelector} from '../../../store/hooks';
import {joinLabels} from '../../../utils/joinLabels';
import {CallButton} from '../../common/CallButton';
import {StackHeader} from '../../ui';

type Props = {customer: Schemas['Customer']; accountNumber: string | null};

export const VisitHeader: FC<Props> = ({customer, accountNumber}) => {
  const {t} = useTranslation();
  const routeNumber = useAppSelector(state =>
    selectRouteNumbersById(state).get(customer.id),
  );
  const subtitle = joinLabels(
    routeNumber !== undefined &&
      t('visit.routeOrder', {routeOrder: routeNumber}),
    accountNumber && t('visit.account', {accountNumber}),
  );
  return (
    <StackHeader
      title={customer.name}
      subtitle={subtitle}
      actions={<CallButton customer={customer} />}
    />
  );
};
