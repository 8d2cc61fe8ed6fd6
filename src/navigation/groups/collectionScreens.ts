import {ReceiptScreen} from '../../screens/Agent/ReceiptScreen';
import {VisitScreen} from '../../screens/Agent/VisitScreen';
import type {ScreenGroup} from '../types';

export type CollectionParamList = {
  Visit: {customerId: string; daySessionId: string};
  /** `isNew`: the entry has just been saved, so the screen leads on to the next customer. */
  Receipt: {entryId: string; isNew?: boolean};
};

export const collectionScreens: ScreenGroup<keyof CollectionParamList> = {
  Visit: VisitScreen,
  Receipt: ReceiptScreen,
};
