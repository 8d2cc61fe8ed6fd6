import {type DayTotals, formatCount, formatPaise} from '@dinavaravu/domain';
import Clock from 'lucide-react-native/icons/clock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '../../../features/route/routeSelectors';
import {PAYMENT_METHOD_STYLES} from '../../common/recordStyles';
import {AmountText, ListCard, ListRow, SplitRow, StatTile} from '../../ui';

type Props = {totals: DayTotals; route: Route};

export const TodayTotals: FC<Props> = ({totals, route}) => {
  const {t} = useTranslation();
  const hasCashMovements = totals.cashIn + totals.cashOut > 0;
  return (
    <>
      <SplitRow>
        <StatTile
          {...PAYMENT_METHOD_STYLES.cash}
          label={t('domain.method.cash')}
          value={formatPaise(totals.cashCollected)}
        />
        <StatTile
          {...PAYMENT_METHOD_STYLES.upi}
          label={t('domain.method.upi')}
          value={formatPaise(totals.expectedUpi)}
        />
      </SplitRow>
      <SplitRow>
        <StatTile
          icon={MapPinCheck}
          tone="brand"
          label={t('today.visited')}
          value={formatCount(route.visitedCount)}
        />
        <StatTile
          icon={Clock}
          label={t('route.filter.pending')}
          value={formatCount(route.stops.length - route.visitedCount)}
        />
      </SplitRow>
      <ListCard>
        <ListRow
          icon={Wallet}
          title={t('day.cashInHand')}
          subtitle={t(
            hasCashMovements
              ? 'today.cashInHandWithMovements'
              : 'today.cashInHandFormula',
          )}
          trailing={
            <AmountText variant="heading" paise={totals.expectedCash} />
          }
        />
      </ListCard>
    </>
  );
};
