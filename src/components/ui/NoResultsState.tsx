import SearchX from 'lucide-react-native/icons/search-x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

export const NoResultsState: FC = () => {
  const {t} = useTranslation();
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
    />
  );
};
