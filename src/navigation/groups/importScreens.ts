import {ImportScreen} from '../../screens/Manager/ImportScreen';
import {ReconciliationScreen} from '../../screens/Manager/ReconciliationScreen';
import type {ScreenGroup} from '../types';

export type ImportParamList = {
  Import: undefined;
  Reconciliation: undefined;
};

export const importScreens: ScreenGroup<keyof ImportParamList> = {
  Import: ImportScreen,
  Reconciliation: ReconciliationScreen,
};
