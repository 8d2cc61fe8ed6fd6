import {ActivityScreen} from '../../screens/Settings/ActivityScreen';
import {BusinessScreen} from '../../screens/Settings/BusinessScreen';
import {DeleteBusinessScreen} from '../../screens/Settings/DeleteBusinessScreen';
import {HolidaysScreen} from '../../screens/Settings/HolidaysScreen';
import {StaffFormScreen} from '../../screens/Settings/StaffFormScreen';
import {StaffScreen} from '../../screens/Settings/StaffScreen';
import {SubscriptionScreen} from '../../screens/Settings/SubscriptionScreen';
import type {ScreenGroup} from '../types';

export type OwnerParamList = {
  Activity: undefined;
  Business: undefined;
  DeleteBusiness: undefined;
  Holidays: undefined;
  Staff: undefined;
  StaffForm: {staffId: string} | undefined;
  Subscription: undefined;
};

export const ownerScreens: ScreenGroup<keyof OwnerParamList> = {
  Activity: ActivityScreen,
  Business: BusinessScreen,
  DeleteBusiness: DeleteBusinessScreen,
  Holidays: HolidaysScreen,
  Staff: StaffScreen,
  StaffForm: StaffFormScreen,
  Subscription: SubscriptionScreen,
};
