import Phone from 'lucide-react-native/icons/phone';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useServices} from '../../hooks/useServices';
import {formatPhone} from '../../utils/phone';
import {IconButton, showToast} from '../ui';

type Props = {customer: Pick<Schemas['Customer'], 'name' | 'phone'>};

/** Opens the phone's dialer. Renders nothing for a customer without a number. */
export const CallButton: FC<Props> = ({customer: {name, phone}}) => {
  const {t} = useTranslation();
  const {share} = useServices();
  if (!phone) {
    return null;
  }
  const reportFailure = (): void =>
    showToast(t('customers.callFailed', {phone: formatPhone(phone)}), 'danger');
  return (
    <IconButton
      icon={Phone}
      label={t('customers.call', {name})}
      onPress={() => share.openDialer(phone).catch(reportFailure)}
    />
  );
};
