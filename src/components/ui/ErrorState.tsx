import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

type Props = {
  /** The translated cause. */
  message: string;
  title?: string;
  icon?: LucideIcon;
  onRetry: () => void;
  isRetrying?: boolean;
  isCompact?: boolean;
};

export const ErrorState: FC<Props> = ({
  message,
  title,
  icon = CloudAlert,
  onRetry,
  isRetrying,
  isCompact,
}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      tone="danger"
      icon={icon}
      title={title ?? t('common.loadFailedTitle')}
      message={message}
      isCompact={isCompact}>
      <Button
        variant="outline"
        icon={RefreshCw}
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
};
