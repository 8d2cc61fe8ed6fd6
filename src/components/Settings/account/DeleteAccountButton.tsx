import UserX from 'lucide-react-native/icons/user-x';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {Button, ConfirmDialog, showToast} from '../../ui';

type Props = {
  variant: 'danger' | 'link';
  disabledReason?: string | null;
  /** Deletes the account and leaves the screen. */
  onDelete: () => Promise<void>;
};

/** Needs no workspace, because a person without a business can also delete their account. */
export const DeleteAccountButton: FC<Props> = ({onDelete, ...buttonProps}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  const confirmDeletion = async () => {
    setStep('deleting');
    try {
      await onDelete();
      showToast(t('account.deleted'));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
    setStep('idle');
  };

  return (
    <>
      <Button
        {...buttonProps}
        label={t('account.deleteAccount')}
        onPress={() => setStep('confirming')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={step !== 'idle'}
        isLoading={step === 'deleting'}
        icon={UserX}
        title={t('account.confirmTitle')}
        message={t('account.confirmMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setStep('idle')}
      />
    </>
  );
};
