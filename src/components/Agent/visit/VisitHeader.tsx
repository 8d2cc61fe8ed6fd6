import Phone from 'lucide-react-native/icons/phone';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useServices} from '../../../hooks/useServices';
import {formatPhone} from '../../../utils/phone';
import {IconButton, showToast, StackHeader} from '../../ui';

type Props = {customer: Schemas['Customer']; accountNumber: string | null};

export const VisitHeader: FC<Props> = ({
  customer: {name, phone, routeOrder},
  accountNumber,
}) => {
  const {t} = useTranslation();
  const {share} = useServices();
  const subtitle = [
    t('visit.routeOrder', {routeOrder}),
    accountNumber && t('visit.account', {accountNumber}),
  ]
    .filter(Boolean)
    .join(' · ');

  const callNumber = (number: string): Promise<void> =>
    share
      .openDialer(number)
      .catch(() =>
        showToast(
          t('visit.callFailed', {phone: formatPhone(number)}),
          'danger',
        ),
      );

  return (
    <StackHeader
      title={name}
      subtitle={subtitle}
      actions={
        phone && (
          <IconButton
            icon={Phone}
            label={t('visit.call', {name})}
            onPress={() => callNumber(phone)}
          />
        )
      }
    />
  );
};
