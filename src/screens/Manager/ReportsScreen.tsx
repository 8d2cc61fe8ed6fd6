import {formatPaise} from '@dinavaravu/domain';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryContent} from '../../components/common/QueryContent';
import {CollectionChartCard} from '../../components/Manager/reports/CollectionChartCard';
import {CustomerPickerSheet} from '../../components/Manager/reports/CustomerPickerSheet';
import {ExportRow} from '../../components/Manager/reports/ExportRow';
import {LatestReconciliationRow} from '../../components/Manager/reconciliation/LatestReconciliationRow';
import {ReportFilesSheet} from '../../components/Manager/reports/ReportFilesSheet';
import {ReportHeader} from '../../components/Manager/reports/ReportHeader';
import {REPORT_STYLES} from '../../components/Manager/reports/reportStyles';
import {
  Card,
  Column,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  Skeleton,
} from '../../components/ui';
import {selectCurrentStaff} from '../../features/records/cacheSelectors';
import {
  useReportRefresh,
  useReportSummary,
} from '../../features/reports/queries';
import {
  getPresetRange,
  type ReportSelection,
} from '../../features/reports/reportFilter';
import {
  REPORT_NAMES,
  type ReportName,
} from '../../features/reports/useReportFiles';
import {selectBusinessDate} from '../../features/sync/selectors';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {joinLabels} from '../../utils/joinLabels';

const SCREEN_NAMES = {
  collections: 'CollectionsReport',
  dayBook: 'DayBook',
  overdue: 'OverdueReport',
  lines: 'LinesReport',
  agents: 'AgentsReport',
} as const;

export const ReportsScreen: FC<AppScreenProps<'Reports'>> = ({navigation}) => {
  const {t} = useTranslation();
  const today = useAppSelector(selectBusinessDate);
  const isOwner = useAppSelector(selectCurrentStaff).role === 'owner';
  const [selection, setSelection] = useState<ReportSelection>({
    preset: 'thisWeek',
    filter: getPresetRange('thisWeek', today),
  });
  const [openSheet, setOpenSheet] = useState<'files' | 'customer' | null>(null);
  const query = useReportSummary(selection.filter);
  const refreshProps = useReportRefresh();
  const totals = query.data?.totals;

  const describeReport = (name: ReportName) =>
    name === 'overdue' && totals?.overdueCount
      ? joinLabels(
          t('reports.overdue.accountCount', {count: totals.overdueCount}),
          formatPaise(totals.overdueAmount),
        )
      : t(`reports.${name}.description`);

  return (
    <Screen
      {...refreshProps}
      header={
        <ReportHeader
          title={t('reports.title')}
          selection={selection}
          onChange={setSelection}
          action={
            <IconButton
              icon={Download}
              label={t('reports.shareTitle')}
              onPress={() => setOpenSheet('files')}
            />
          }
        />
      }>
      <QueryContent
        query={query}
        skeleton={
          <Card>
            <Column
              accessible
              aria-busy
              role="progressbar"
              aria-label={t('common.loading')}
              gap="sm">
              <Skeleton width="30%" />
              <Skeleton width="55%" height={28} />
              <Skeleton height={160} />
              <Skeleton width="80%" height={24} />
            </Column>
          </Card>
        }>
        {summary => <CollectionChartCard summary={summary} />}
      </QueryContent>
      <ListCard>
        {REPORT_NAMES.map(name => (
          <ListRow
            key={name}
            {...REPORT_STYLES[name]}
            title={t(`reports.${name}.title`)}
            subtitle={describeReport(name)}
            onPress={() => navigation.navigate(SCREEN_NAMES[name], selection)}
          />
        ))}
        <ListRow
          icon={FileText}
          tone="info"
          title={t('reports.statement.title')}
          subtitle={t('reports.statement.description')}
          onPress={() => setOpenSheet('customer')}
        />
      </ListCard>
      {isOwner && (
        <ListCard>
          <LatestReconciliationRow />
          <ExportRow />
        </ListCard>
      )}
      <ReportFilesSheet
        isVisible={openSheet === 'files'}
        filter={selection.filter}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'customer' && (
        <CustomerPickerSheet
          onSelect={customerId =>
            navigation.navigate('Statement', {customerId})
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
};
