import Landmark from 'lucide-react-native/icons/landmark';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ListRow} from '../../ui';

export const ReconciliationRow: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Landmark}
      tone="info"
      title={t('reports.reconciliation.title')}
      subtitle={t('reports.reconciliation.description')}
      onPress={() => navigation.navigate('Reconciliation')}
    />
  );
};
