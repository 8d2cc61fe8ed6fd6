import {LoanAccountScreen} from '../../screens/Manager/LoanAccountScreen';
import type {ScreenGroup} from '../types';

export type LoanParamList = {
  LoanAccount: {loanAccountId: string};
};

export const loanScreens: ScreenGroup<keyof LoanParamList> = {
  LoanAccount: LoanAccountScreen,
};
