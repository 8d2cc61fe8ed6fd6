import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DiscardGuard} from '../../hooks/useDiscardGuard';
import {ConfirmDialog} from './ConfirmDialog';

/** Takes the `dialogProps` of `useDiscardGuard`. */
export const DiscardDialog: FC<DiscardGuard['dialogProps']> = dialogProps => {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
};
