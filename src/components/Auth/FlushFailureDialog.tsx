import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlushFailure} from '../../features/auth/flushOutboxes';
import {ConfirmDialog} from '../ui';

type Props = {
  failure: FlushFailure;
  /** Must not reject. */
  onRetry: () => Promise<void>;
  /** Without a token, only a new sign-in can send the records. */
  onRestart: () => void;
  onContinue: () => void;
};

/** Tells a deactivated person why records are still on this phone, and what to do. */
export const FlushFailureDialog: FC<Props> = ({
  failure,
  onRetry,
  onRestart,
  onContinue,
}) => {
  const {t} = useTranslation();
  const [isRetrying, setIsRetrying] = useState(false);
  const isExpired = failure.cause === 'expired';
  const retryFlush = async (): Promise<void> => {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  };
  return (
    <ConfirmDialog
      isVisible
      isLoading={isRetrying}
      icon={CloudAlert}
      title={t('settings.unsentCount', {count: failure.unsentCount})}
      message={t(`auth.outboxFlush.${failure.cause}`)}
      confirmLabel={t(isExpired ? 'common.back' : 'common.retry')}
      cancelLabel={t('common.continue')}
      onConfirm={isExpired ? onRestart : retryFlush}
      onCancel={() => {
        if (!isRetrying) {
          onContinue();
        }
      }}
    />
  );
};
