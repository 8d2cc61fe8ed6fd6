import {formatPaise, getDayStatus} from '@dinavaravu/domain';
import {type FC, memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Badge, Card, Row, Text} from '../../ui';
import {AgentAmountRow} from './AgentAmountRow';
import {describeDayStatus} from './describeDayStatus';
import {VarianceBadge} from './VarianceBadge';

type Props = {close: Schemas['CloseSummary']; today: string};

export const CloseCard: FC<Props> = memo(({close, today}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {navigate} = useAppNavigation();
  const {cashCollected, expectedUpi} = close.totals;
  const status = getDayStatus(close);
  const isNeverClosed = status === 'open' && close.date < today;
  // The list's filter already says submitted or approved.
  const hasStatusBadge =
    close.isSelfApproved || (close.status === 'open' && !isNeverClosed);
  return (
    <Card onPress={() => navigate('DayDetail', {daySessionId: close.id})}>
      <AgentAmountRow
        name={close.agentName}
        subtitle={
          close.date === today ? t('common.today') : formatDay(close.date)
        }
        amount={cashCollected + expectedUpi}
        amountCaption={t('review.collected')}
      />
      <Text variant="caption" tone="secondary">
        {t('dashboard.byMethod', {
          cash: formatPaise(cashCollected),
          upi: formatPaise(expectedUpi),
        })}
      </Text>
      <Row isWrapping>
        {isNeverClosed && (
          <Badge tone="warning" label={t('review.neverClosed')} />
        )}
        {hasStatusBadge && (
          <Badge {...describeDayStatus(t, status, close.isSelfApproved)} />
        )}
        {close.variance !== null && (
          <VarianceBadge hasAmount variance={close.variance} />
        )}
        {close.hasChangedTotals && (
          <Badge tone="warning" label={t('review.changedAfterApproval')} />
        )}
      </Row>
    </Card>
  );
});
