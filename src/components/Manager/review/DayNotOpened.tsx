import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialer} from '../../common/useDialer';
import {Button, EmptyState} from '../../ui';

export const DayNotOpened: FC<{phone?: string | null}> = ({phone}) => {
  const {t} = useTranslation();
  const openDialer = useDialer();
  return (
    <EmptyState
      icon={Lock}
      title={t('domain.dayStatus.not_opened')}
      message={t('review.notOpenedMessage')}>
      {phone ? (
        <Button
          icon={Phone}
          label={t('review.callAgent')}
          onPress={() => openDialer(phone)}
        />
      ) : null}
    </EmptyState>
  );
};
