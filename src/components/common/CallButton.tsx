import Phone from 'lucide-react-native/icons/phone';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {IconButton} from '../ui';
import {useDialer} from './useDialer';

type Props = {customer: Pick<Schemas['Customer'], 'name' | 'phone'>};

/** Opens the phone's dialer. Renders nothing for a customer without a number. */
export const CallButton: FC<Props> = ({customer: {name, phone}}) => {
  const {t} = useTranslation();
  const openDialer = useDialer();
  if (!phone) {
    return null;
  }
  return (
    <IconButton
      icon={Phone}
      label={t('customers.call', {name})}
      onPress={() => openDialer(phone)}
    />
  );
};
