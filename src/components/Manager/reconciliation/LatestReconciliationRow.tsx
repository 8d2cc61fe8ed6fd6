import Landmark from 'lucide-react-native/icons/landmark';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useReconciliations} from '../../../features/reconciliations/queries';
import {useResultHeadline} from '../../../features/reconciliations/useResultHeadline';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ListRow} from '../../ui';

/** Opens the bank check and states its latest result. For the owner only. */
export const LatestReconciliationRow: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getHeadline = useResultHeadline();
  const latestResult = useReconciliations().data?.[0];
  return (
    <ListRow
      icon={Landmark}
      tone="info"
      title={t('reconciliation.title')}
      subtitle={
        latestResult
          ? getHeadline(latestResult)
          : t('reconciliation.guideTitle')
      }
      onPress={() => navigation.navigate('Reconciliation')}
    />
  );
};
