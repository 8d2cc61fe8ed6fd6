import NotebookText from 'lucide-react-native/icons/notebook-text';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteAccountButton} from '../../components/Settings/account/DeleteAccountButton';
import {FailedRecordsBanner} from '../../components/Settings/account/FailedRecordsBanner';
import {UnsentBanner} from '../../components/Settings/account/UnsentBanner';
import {OfflineBanner} from '../../components/Settings/OfflineBanner';
import {
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/ui';
import {deleteAccount} from '../../features/account/deleteAccount';
import {selectBlockingCount} from '../../features/account/selectors';
import {useAuth} from '../../features/auth/useAuth';
import {selectBusiness} from '../../features/records/cacheSelectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

export const DeleteAccountScreen: FC = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const auth = useAuth();
  const business = useAppSelector(selectBusiness);
  const unsentCount = useAppSelector(selectBlockingCount);
  const deleteAndSignOut = async () => {
    await dispatch(deleteAccount());
    await auth.signOut();
  };

  return (
    <Screen
      header={
        <StackHeader
          title={t('account.deleteAccount')}
          subtitle={business.name}
        />
      }
      footer={
        <DeleteAccountButton
          variant="danger"
          disabledReason={unsentCount > 0 ? t('account.syncFirst') : null}
          onDelete={deleteAndSignOut}
        />
      }>
      {unsentCount > 0 ? (
        <UnsentBanner unsentCount={unsentCount} />
      ) : (
        <OfflineBanner />
      )}
      <FailedRecordsBanner />
      <SectionHeader title={t('account.effects')} />
      <ListCard>
        <ListRow
          icon={PhoneOff}
          tone="danger"
          title={t('account.numberTitle')}
          subtitle={t('account.numberMessage')}
        />
        <ListRow
          icon={NotebookText}
          tone="success"
          title={t('account.recordsTitle')}
          subtitle={t('account.recordsMessage')}
        />
        <ListRow
          icon={Wallet}
          tone="warning"
          title={t('account.cashTitle')}
          subtitle={t('account.cashMessage')}
        />
        <ListRow
          icon={Store}
          tone="info"
          title={t('account.otherBusinessTitle')}
          subtitle={t('account.otherBusinessMessage')}
        />
      </ListCard>
    </Screen>
  );
};
