import {CASH_MOVEMENT_KINDS, formatPaise} from '@dinavaravu/domain';
import {type FC, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Day} from '../../../features/daySessions/selectors';
import {selectIsDayEditable} from '../../../features/visit/selectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {CASH_MOVEMENT_STYLES, EXPENSE_ICONS} from '../../common/recordStyles';
import {
  Button,
  FigureRow,
  ListCard,
  ListRow,
  SectionHeader,
  SplitRow,
  SummaryCard,
} from '../../ui';
import {
  buildCashMovementView,
  buildExpenseView,
  CASH_MOVEMENT_REASON_ICONS,
  type RecordView,
} from './dayRecords';
import {RecordRow} from './RecordRow';
import {RecordSheet} from './RecordSheet';

/** Everything besides collections that changes the cash in hand: expenses and cash movements. */
export const ExpensesSection: FC<{day: Day}> = ({day}) => {
  const {session, totals} = day;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isEditable = useAppSelector(state =>
    selectIsDayEditable(state, session.id),
  );
  const [openRecordId, setOpenRecordId] = useState<string | null>(null);
  const expenseViews = day.expenses
    .map(expense => buildExpenseView(t, expense))
    .reverse();
  const movementViews = day.cashMovements
    .map(movement => buildCashMovementView(t, movement))
    .reverse();
  const openView = [...expenseViews, ...movementViews].find(
    view => view.record.id === openRecordId,
  );

  const renderRow = (view: RecordView): ReactElement => (
    <RecordRow
      key={view.record.id}
      view={view}
      onPress={() => setOpenRecordId(view.record.id)}
    />
  );

  return (
    <>
      <SummaryCard>
        <FigureRow
          figures={[
            {
              label: t('day.cashInHand'),
              value: formatPaise(totals.expectedCash),
              variant: 'title',
            },
            {
              label: t('day.spent'),
              value: formatPaise(totals.expenseTotal),
              variant: 'title',
            },
          ]}
        />
      </SummaryCard>

      <SectionHeader title={t('day.expenses')} />
      <ListCard>
        {expenseViews.map(renderRow)}
        {expenseViews.length === 0 && (
          <ListRow
            icon={EXPENSE_ICONS.other}
            tone="neutral"
            title={t('day.noExpenses')}
            subtitle={t('day.noExpensesMessage')}
          />
        )}
      </ListCard>

      <SectionHeader title={t('day.cashMovements')} />
      <ListCard>
        {movementViews.map(renderRow)}
        {movementViews.length === 0 && (
          <ListRow
            icon={CASH_MOVEMENT_REASON_ICONS.handover}
            tone="neutral"
            title={t('day.noMovements')}
            subtitle={t('day.noMovementsMessage')}
          />
        )}
      </ListCard>
      {isEditable && (
        <SplitRow>
          {CASH_MOVEMENT_KINDS.map(kind => (
            <Button
              key={kind}
              variant="outline"
              icon={CASH_MOVEMENT_STYLES[kind].icon}
              label={t(`domain.cashMovementKind.${kind}`)}
              onPress={() =>
                navigation.navigate('CashMovement', {
                  daySessionId: session.id,
                  kind,
                })
              }
            />
          ))}
        </SplitRow>
      )}
      {openView && (
        <RecordSheet view={openView} onClose={() => setOpenRecordId(null)} />
      )}
    </>
  );
};
