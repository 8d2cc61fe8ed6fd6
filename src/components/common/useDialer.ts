import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {formatPhone} from '../../utils/phone';
import {showToast} from '../ui';

/** Returns a function that opens the phone's dialer, or shows the number in a toast if that fails. */
export const useDialer = (): ((phone: string) => Promise<void>) => {
  const {t} = useTranslation();
  const {share} = useServices();
  return phone =>
    share
      .openDialer(phone)
      .catch(() =>
        showToast(
          t('customers.callFailed', {phone: formatPhone(phone)}),
          'danger',
        ),
      );
};
