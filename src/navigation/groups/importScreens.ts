import {ImportColumnsScreen} from '../../screens/Manager/ImportColumnsScreen';
import {ImportPreviewScreen} from '../../screens/Manager/ImportPreviewScreen';
import {ImportRowErrorsScreen} from '../../screens/Manager/ImportRowErrorsScreen';
import {ImportScreen} from '../../screens/Manager/ImportScreen';
import {ReconciliationResultScreen} from '../../screens/Manager/ReconciliationResultScreen';
import {ReconciliationScreen} from '../../screens/Manager/ReconciliationScreen';
import type {ScreenGroup} from '../types';

export type ImportParamList = {
  Import: undefined;
  ImportPreview: {uploadId: string};
  ImportColumns: {uploadId: string};
  ImportRowErrors: {uploadId: string};
  Reconciliation: undefined;
  ReconciliationResult: {reconciliationId: string};
};

export const importScreens: ScreenGroup<keyof ImportParamList> = {
  Import: ImportScreen,
  ImportPreview: ImportPreviewScreen,
  ImportColumns: ImportColumnsScreen,
  ImportRowErrors: ImportRowErrorsScreen,
  Reconciliation: ReconciliationScreen,
  ReconciliationResult: ReconciliationResultScreen,
};
