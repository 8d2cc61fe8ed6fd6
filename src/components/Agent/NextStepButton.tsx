import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Sunset from 'lucide-react-native/icons/sunset';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteStop} from '../../features/route/routeStop';
import {Button} from '../ui';

type Props = {
  /** Null when the route is finished. */
  nextStop: RouteStop | null;
  onVisit: (customerId: string) => void;
  onCloseDay: () => void;
};

export const NextStepButton: FC<Props> = ({nextStop, onVisit, onCloseDay}) => {
  const {t} = useTranslation();
  if (!nextStop) {
    return (
      <Button icon={Sunset} label={t('route.closeDay')} onPress={onCloseDay} />
    );
  }
  const {id, name} = nextStop.customer;
  const isPartlyVisited = nextStop.loans.some(
    loan => loan.status !== 'pending',
  );
  return (
    <Button
      icon={ArrowRight}
      label={t(isPartlyVisited ? 'route.nextLoan' : 'route.nextCustomer', {
        name,
      })}
      onPress={() => onVisit(id)}
    />
  );
};
