import {countRemainingDays, isInLastWeek} from '@dinavaravu/domain';
import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Badge, Divider, Figure, SummaryCard, SummaryLine} from '../../ui';

type Props = {business: Schemas['Business']; businessDate: string};

export const SubscriptionCard: FC<Props> = ({business, businessDate}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const {subscriptionStatus: status, subscriptionEndDate: endDate} = business;
  const badge =
    status === 'lapsed' ? (
      <Badge tone="danger" icon={Lock} label={t('subscription.readOnly')} />
    ) : (
      endDate !== null && (
        <Badge
          tone={isInLastWeek(endDate, businessDate) ? 'warning' : 'accent'}
          label={t('subscription.daysLeft', {
            count: countRemainingDays(endDate, businessDate),
          })}
        />
      )
    );
  return (
    <SummaryCard>
      <Figure
        variant="title"
        label={t('subscription.statusLabel')}
        value={t(`subscription.status.${status}`)}
        trailing={badge}
      />
      <Divider />
      <SummaryLine label={t('business.title')} value={business.name} />
      {endDate !== null && (
        <SummaryLine
          label={t('subscription.lastDay')}
          value={formatDate(endDate)}
        />
      )}
    </SummaryCard>
  );
};
