import {ReportsScreen} from '../../screens/Manager/ReportsScreen';
import {StatementScreen} from '../../screens/Manager/StatementScreen';
import type {ScreenGroup} from '../types';

export type ReportParamList = {
  Reports: undefined;
  Statement: {customerId: string; loanAccountId?: string};
};

export const reportScreens: ScreenGroup<keyof ReportParamList> = {
  Reports: ReportsScreen,
  Statement: StatementScreen,
};
