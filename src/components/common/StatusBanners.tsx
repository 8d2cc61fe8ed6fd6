import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCurrentStaff} from '../../features/records/cacheSelectors';
import {selectReadOnlyCause} from '../../features/sync/selectors';
import {useAppSelector} from '../../store/hooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Banner} from '../ui';

/** Says why nothing can be recorded, if that is so. It belongs at the top of each tab's body. */
export const StatusBanners: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const readOnlyCause = useAppSelector(selectReadOnlyCause);
  const isClockValid = useAppSelector(state => state.sync.isClockValid);
  const isOwner = useAppSelector(
    state => selectCurrentStaff(state).role === 'owner',
  );

  if (readOnlyCause === 'deactivated') {
    return (
      <Banner
        tone="danger"
        icon={Lock}
        title={t('errors.deactivated')}
        message={t('sync.deactivatedMessage')}
      />
    );
  }
  if (readOnlyCause === 'lapsed') {
    const renewAction = {
      label: t('sync.renewSubscription'),
      onPress: () => navigation.navigate('Subscription'),
    };
    return (
      <Banner
        tone="danger"
        icon={Lock}
        title={t('sync.lapsedTitle')}
        message={t(
          isOwner ? 'sync.lapsedOwnerMessage' : 'sync.lapsedStaffMessage',
        )}
        action={isOwner ? renewAction : undefined}
      />
    );
  }
  return isClockValid ? null : (
    <Banner
      tone="danger"
      icon={ClockAlert}
      message={t('errors.clock_invalid')}
    />
  );
};
