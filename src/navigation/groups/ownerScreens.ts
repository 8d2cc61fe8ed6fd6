import {StaffScreen} from '../../screens/Settings/StaffScreen';
import {SubscriptionScreen} from '../../screens/Settings/SubscriptionScreen';
import type {ScreenGroup} from '../types';

export type OwnerParamList = {
  Staff: undefined;
  Subscription: undefined;
};

export const ownerScreens: ScreenGroup<keyof OwnerParamList> = {
  Staff: StaffScreen,
  Subscription: SubscriptionScreen,
};
