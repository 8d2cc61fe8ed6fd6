import {ReceiptScreen} from '../../screens/Agent/ReceiptScreen';
import {VisitScreen} from '../../screens/Agent/VisitScreen';
import type {ScreenGroup} from '../types';

export type CollectionParamList = {
  Visit: {customerId: string; daySessionId: string};
  Receipt: {entryId: string};
};

export const collectionScreens: ScreenGroup<keyof CollectionParamList> = {
  Visit: VisitScreen,
  Receipt: ReceiptScreen,
};
