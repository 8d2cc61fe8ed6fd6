import {DELETION_UNDO_DAYS} from '@dinavaravu/domain';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ListCard, ListRow} from '../../ui';

export const BusinessDeletionEffects: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon={Lock}
        tone="warning"
        title={t('account.readOnlyTitle')}
        subtitle={t('account.readOnlyMessage')}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('account.purgeTitle', {dayCount: DELETION_UNDO_DAYS})}
        subtitle={t('account.purgeMessage')}
      />
      <ListRow
        icon={Download}
        tone="info"
        title={t('reports.export.title')}
        subtitle={t('account.exportMessage')}
        onPress={() => navigation.navigate('Export')}
      />
    </ListCard>
  );
};
