import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../hooks/useServices';
import {formatPhone} from '../../../utils/phone';
import {Button, EmptyState, showToast} from '../../ui';

export const DayNotOpened: FC<{phone?: string | null}> = ({phone}) => {
  const {t} = useTranslation();
  const {share} = useServices();
  return (
    <EmptyState
      icon={Lock}
      title={t('domain.dayStatus.not_opened')}
      message={t('review.notOpenedMessage')}>
      {phone ? (
        <Button
          icon={Phone}
          label={t('review.callAgent')}
          onPress={() =>
            share
              .openDialer(phone)
              .catch(() =>
                showToast(
                  t('customers.callFailed', {phone: formatPhone(phone)}),
                  'danger',
                ),
              )
          }
        />
      ) : null}
    </EmptyState>
  );
};
