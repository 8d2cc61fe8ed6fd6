import FolderDown from 'lucide-react-native/icons/folder-down';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ListRow} from '../../ui';

export const ExportRow: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={FolderDown}
      tone="success"
      title={t('reports.export.title')}
      subtitle={t('reports.export.description')}
      onPress={() => navigation.navigate('Export')}
    />
  );
};
