import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Day} from '../../../features/daySessions/selectors';
import {
  AmountText,
  Card,
  ListCard,
  ListRow,
  SectionHeader,
  SummaryLine,
  Text,
} from '../../ui';
import {ReconciliationCard} from './ReconciliationCard';
import {VarianceBanner} from './VarianceBanner';

const TOTAL_LABELS = [
  ['cashCollected', 'day.cashCollected'],
  ['expectedUpi', 'domain.method.upi'],
  ['expenseTotal', 'day.expenses'],
  ['cashIn', 'domain.cashMovementKind.cash_in'],
  ['cashOut', 'domain.cashMovementKind.cash_out'],
] as const;

/** A submitted or approved close. Approval freezes the totals; later changes are listed under them. */
export const ClosedDaySummary: FC<{day: Day}> = ({day}) => {
  const {t} = useTranslation();
  const {approvedTotals, varianceNote} = day.session;
  const totals = approvedTotals ?? day.totals;
  const countedCash = day.session.countedCash ?? 0;
  const changedTotals = TOTAL_LABELS.filter(
    ([name]) => day.totals[name] !== totals[name],
  );
  return (
    <>
      <ReconciliationCard totals={totals} />
      <Card>
        <SummaryLine
          isTotal
          label={t('day.countedCash')}
          value={formatPaise(countedCash)}
        />
        <VarianceBanner
          countedCash={countedCash}
          expectedCash={totals.expectedCash}
        />
        {varianceNote ? (
          <Text tone="secondary">{`“${varianceNote}”`}</Text>
        ) : null}
      </Card>
      {changedTotals.length > 0 && (
        <>
          <SectionHeader title={t('day.changesAfterApproval')} />
          <ListCard>
            {changedTotals.map(([name, labelKey]) => (
              <ListRow
                key={name}
                title={t(labelKey)}
                subtitle={t('day.currentAmount', {
                  amount: formatPaise(day.totals[name]),
                })}
                trailing={
                  <AmountText
                    variant="label"
                    paise={day.totals[name] - totals[name]}
                    hasPlusSign
                  />
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
};
