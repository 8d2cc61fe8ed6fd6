import FileText from 'lucide-react-native/icons/file-text';
import {type FC, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {QueryContent} from '../../components/common/QueryContent';
import {LoanStatementCard} from '../../components/Manager/reports/LoanStatementCard';
import {OptionalRangeChips} from '../../components/Manager/reports/OptionalRangeChips';
import {ShareButtons} from '../../components/Manager/reports/ShareButtons';
import {StatementRow} from '../../components/Manager/reports/StatementRow';
import {
  ChipRow,
  type DateRange,
  EmptyState,
  Screen,
  ScreenList,
  SkeletonList,
  StackHeader,
} from '../../components/ui';
import {selectCustomersById} from '../../features/records/customerSelectors';
import {createStatementRequest} from '../../features/reports/fileRequests';
import {useReportRefresh, useStatement} from '../../features/reports/queries';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useLanguage} from '../../hooks/useLanguage';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {joinLabels} from '../../utils/joinLabels';

/** Shows one loan at a time. The shared file has all the loans of the statement. */
export const StatementScreen: FC<AppScreenProps<'Statement'>> = ({
  route: {params},
}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const language = useLanguage();
  const customerName = useAppSelector(
    state => selectCustomersById(state).get(params.customerId)?.name,
  );
  const [range, setRange] = useState<DateRange | null>(null);
  const [selectedLoanId, setSelectedLoanId] = useState<string>();
  const filter = {...params, ...range};
  const query = useStatement(filter);
  const refreshProps = useReportRefresh();
  const loans = query.data?.loans ?? [];
  const loan = loans.find(({id}) => id === selectedLoanId) ?? loans[0];
  const rows = useMemo(() => [...(loan?.rows ?? [])].reverse(), [loan]);
  const title = t('reports.statement.title');
  const files = (['xlsx', 'pdf'] as const).map(format =>
    createStatementRequest(joinLabels(title, customerName), format, {
      ...filter,
      language,
    }),
  );

  const describeLoan = ({
    accountNumber,
    startDate,
  }: Schemas['LoanStatement']) =>
    accountNumber
      ? t('reports.statement.loan', {accountNumber})
      : t('reports.statement.loanByDate', {date: formatDate(startDate)});

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={title}
          subtitle={joinLabels(customerName, loan && describeLoan(loan))}>
          <OptionalRangeChips range={range} onChange={setRange} />
        </StackHeader>
      }
      footer={loan && <ShareButtons files={files} />}>
      <ScreenList
        {...refreshProps}
        variant="grouped"
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({item}) => <StatementRow row={item} />}
        ListHeaderComponent={
          <QueryContent query={query} skeleton={<SkeletonList hasSummary />}>
            {({date}) =>
              loan ? (
                <>
                  {loans.length > 1 && (
                    <ChipRow
                      label={t('reports.statement.loans')}
                      options={loans.map(option => ({
                        value: option.id,
                        label: describeLoan(option),
                      }))}
                      value={loan.id}
                      onChange={setSelectedLoanId}
                    />
                  )}
                  <LoanStatementCard loan={loan} date={date} />
                </>
              ) : (
                <EmptyState
                  icon={FileText}
                  title={t('reports.statement.empty')}
                  message={t('reports.statement.emptyHint')}
                />
              )
            }
          </QueryContent>
        }
      />
    </Screen>
  );
};
