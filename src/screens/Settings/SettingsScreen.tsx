import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {StatusBanners} from '../../components/common/StatusBanners';
import {SyncBadge} from '../../components/common/SyncBadge';
import {LanguageRow} from '../../components/Settings/home/LanguageRow';
import {OwnerCard} from '../../components/Settings/home/OwnerCard';
import {ProfileRow} from '../../components/Settings/home/ProfileRow';
import {SignOutRow} from '../../components/Settings/home/SignOutRow';
import {LapsedCard} from '../../components/Settings/subscription/LapsedCard';
import {
  Column,
  ListCard,
  ListRow,
  Logo,
  Screen,
  TabHeader,
  Text,
} from '../../components/ui';
import {
  selectIsOnlyOwner,
  selectUnsentCount,
} from '../../features/account/selectors';
import {
  selectBusiness,
  selectCurrentStaff,
} from '../../features/records/cacheSelectors';
import {selectReadOnlyCause} from '../../features/sync/selectors';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../store/hooks';

export const SettingsScreen: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const business = useAppSelector(selectBusiness);
  const member = useAppSelector(selectCurrentStaff);
  const unsentCount = useAppSelector(selectUnsentCount);
  const isOnlyOwner = useAppSelector(selectIsOnlyOwner);
  const isLapsed = useAppSelector(selectReadOnlyCause) === 'lapsed';
  const isOwner = member.role === 'owner';

  const header = (
    <TabHeader
      title={t('tabs.settings')}
      subtitle={isOwner ? null : business.name}
      actions={<SyncBadge />}>
      <ProfileRow member={member} />
    </TabHeader>
  );
  return (
    <Screen header={header} isHeaderScrollable {...useSyncRefresh()}>
      {isOwner && isLapsed ? <LapsedCard /> : <StatusBanners />}
      {isOwner && <OwnerCard />}
      <ListCard>
        <LanguageRow />
        <ListRow
          icon={RefreshCw}
          tone={unsentCount > 0 ? 'warning' : 'info'}
          title={t('settings.sync')}
          subtitle={
            unsentCount > 0
              ? t('settings.unsentCount', {count: unsentCount})
              : t('sync.syncedTitle')
          }
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          icon={ShieldCheck}
          tone="brand"
          title={t('auth.privacyNotice')}
          subtitle={t('privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <ListCard>
        <SignOutRow unsentCount={unsentCount} />
        {!isOnlyOwner && (
          <ListRow
            icon={UserX}
            tone="danger"
            title={t('account.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
        {isOwner && (
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('account.deleteBusiness')}
            subtitle={t('account.deleteBusinessSubtitle')}
            onPress={() => navigation.navigate('DeleteBusiness')}
          />
        )}
      </ListCard>
      <Column align="center" gap="xs">
        <Logo size={32} />
        <Text variant="caption" tone="secondary">
          {t('settings.version', {version})}
        </Text>
      </Column>
    </Screen>
  );
};
