import type {ReportSelection} from '../../features/reports/reportFilter';
import {AgentsReportScreen} from '../../screens/Manager/AgentsReportScreen';
import {CollectionsReportScreen} from '../../screens/Manager/CollectionsReportScreen';
import {DayBookScreen} from '../../screens/Manager/DayBookScreen';
import {ExportScreen} from '../../screens/Manager/ExportScreen';
import {LinesReportScreen} from '../../screens/Manager/LinesReportScreen';
import {OverdueReportScreen} from '../../screens/Manager/OverdueReportScreen';
import {ReportsScreen} from '../../screens/Manager/ReportsScreen';
import {StatementScreen} from '../../screens/Manager/StatementScreen';
import type {ScreenGroup} from '../types';

export type ReportParamList = {
  Reports: undefined;
  CollectionsReport: ReportSelection;
  DayBook: ReportSelection;
  OverdueReport: ReportSelection;
  LinesReport: ReportSelection;
  AgentsReport: ReportSelection;
  Statement: {customerId: string; loanAccountId?: string};
  Export: undefined;
};

export const reportScreens: ScreenGroup<keyof ReportParamList> = {
  Reports: ReportsScreen,
  CollectionsReport: CollectionsReportScreen,
  DayBook: DayBookScreen,
  OverdueReport: OverdueReportScreen,
  LinesReport: LinesReportScreen,
  AgentsReport: AgentsReportScreen,
  Statement: StatementScreen,
  Export: ExportScreen,
};
