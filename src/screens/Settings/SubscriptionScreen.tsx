import {useQuery} from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Headset from 'lucide-react-native/icons/headset';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {readResponse} from '../../api/readResponse';
import {OfflineBanner} from '../../components/Settings/OfflineBanner';
import {RestoreButton} from '../../components/Settings/subscription/RestoreButton';
import {SubscriptionCard} from '../../components/Settings/subscription/SubscriptionCard';
import {
  Banner,
  Button,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  showToast,
  SplitRow,
  StackHeader,
  Text,
} from '../../components/ui';
import {selectBusiness} from '../../features/records/cacheSelectors';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useOnlineCommand} from '../../features/sync/useOnlineCommand';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import {useWorkspace} from '../../features/workspace/useWorkspace';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../store/hooks';

/** The status comes from the cache, so it shows offline and no failed call can change it. */
export const SubscriptionScreen: FC = () => {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const services = useServices();
  const {formatDate} = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const business = useAppSelector(selectBusiness);
  const businessDate = useAppSelector(selectBusinessDate);
  const {data: subscription, refetch} = useQuery({
    queryKey: [
      'subscription',
      business.subscriptionStatus,
      business.subscriptionEndDate,
    ],
    queryFn: () => readResponse(api.GET('/subscription')),
  });
  const purchase = useOnlineCommand(() =>
    services.createBilling(api).purchase(),
  );

  const purchaseSubscription = () =>
    purchase.mutate(undefined, {
      onSuccess(result) {
        showToast(t(`subscription.${result}`));
        refetch();
      },
      onError: error => showToast(getErrorMessage(error), 'danger'),
    });

  const footer = (
    <SplitRow>
      <RestoreButton />
      <Button
        label={t(
          business.subscriptionStatus === 'trial'
            ? 'subscription.subscribe'
            : 'subscription.renew',
        )}
        isLoading={purchase.isPending}
        onPress={purchaseSubscription}
      />
    </SplitRow>
  );
  return (
    <Screen
      header={<StackHeader title={t('subscription.title')} />}
      footer={footer}
      {...useSyncRefresh(refetch)}>
      <OfflineBanner />
      <SubscriptionCard business={business} businessDate={businessDate} />
      {subscription?.renewalRequestedAt ? (
        <Banner
          icon={Clock}
          title={t('subscription.requestedOn', {
            date: formatDate(subscription.renewalRequestedAt),
          })}
          message={t('subscription.requestedMessage')}
        />
      ) : null}
      {subscription?.supportContact ? (
        <ListCard>
          <ListRow
            icon={Headset}
            tone="brand"
            title={t('subscription.support')}>
            <Text selectable variant="caption" tone="secondary">
              {subscription.supportContact}
            </Text>
          </ListRow>
        </ListCard>
      ) : null}
      <SectionHeader title={t('subscription.lapseHeading')} />
      <ListCard>
        <ListRow
          icon={Lock}
          tone="warning"
          title={t('subscription.lapseStopsTitle')}
          subtitle={t('subscription.lapseStopsMessage')}
        />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t('subscription.lapseKeepsTitle')}
          subtitle={t('subscription.lapseKeepsMessage')}
        />
      </ListCard>
    </Screen>
  );
};
