import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {
  useReportRefresh,
  useReportSummary,
} from '../../../features/reports/queries';
import type {ReportSelection} from '../../../features/reports/reportFilter';
import {
  type ReportName,
  useReportFiles,
} from '../../../features/reports/useReportFiles';
import type {PagedQuery} from '../../../hooks/usePagedQuery';
import {NextPageFooter} from '../../common/NextPageFooter';
import {QueryContent} from '../../common/QueryContent';
import {EmptyState, Screen, ScreenList, SkeletonList} from '../../ui';
import {ReportHeader} from './ReportHeader';
import {REPORT_STYLES} from './reportStyles';
import {ShareButtons} from './ShareButtons';

type Props<Item> = Pick<
  ComponentProps<typeof ScreenList<Item>>,
  'renderItem' | 'keyExtractor' | 'variant'
> & {
  name: ReportName;
  selection: ReportSelection;
  onSelectionChange: (selection: ReportSelection) => void;
  /** The source of the rows, if it is not the summary. */
  pagedQuery?: PagedQuery<unknown>;
  listItems: (summary: Schemas['ReportSummary']) => Item[];
  renderTotals: (summary: Schemas['ReportSummary']) => ReactNode;
};

/** The screen of one report: its filters, its totals, its rows in every state and its share buttons. */
export const ReportLayout = <Item,>({
  name,
  selection,
  onSelectionChange,
  pagedQuery,
  listItems,
  renderTotals,
  ...listProps
}: Props<Item>): ReactElement => {
  const {t} = useTranslation();
  const summaryQuery = useReportSummary(selection.filter);
  const refreshProps = useReportRefresh();
  const listFiles = useReportFiles(selection.filter);
  const summary = summaryQuery.data;
  const items = summary ? listItems(summary) : [];
  const emptyState = (
    <EmptyState
      isCompact
      icon={REPORT_STYLES[name].icon}
      title={t(`reports.${name}.empty`)}
      message={t('reports.emptyHint')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ReportHeader
          title={t(`reports.${name}.title`)}
          selection={selection}
          onChange={onSelectionChange}
        />
      }
      footer={summary && <ShareButtons files={listFiles(name)} />}>
      <ScreenList
        {...listProps}
        {...refreshProps}
        data={items}
        ListHeaderComponent={
          <QueryContent
            query={summaryQuery}
            skeleton={<SkeletonList hasSummary />}>
            {renderTotals}
          </QueryContent>
        }
        ListEmptyComponent={
          summary &&
          (pagedQuery ? (
            <QueryContent query={pagedQuery}>{() => emptyState}</QueryContent>
          ) : (
            emptyState
          ))
        }
        ListFooterComponent={
          summary && pagedQuery && <NextPageFooter query={pagedQuery} />
        }
        onEndReached={summary && pagedQuery?.loadNextPage}
      />
    </Screen>
  );
};
