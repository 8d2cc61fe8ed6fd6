import {CustomerScreen} from '../../screens/Manager/CustomerScreen';
import {CustomerFormScreen} from '../../screens/Manager/CustomerFormScreen';
import {LineFormScreen} from '../../screens/Manager/LineFormScreen';
import type {ScreenGroup} from '../types';

export type CustomerParamList = {
  Customer: {customerId: string};
  CustomerForm: {customerId?: string} | undefined;
  LineForm: {lineId?: string} | undefined;
};

export const customerScreens: ScreenGroup<keyof CustomerParamList> = {
  Customer: CustomerScreen,
  CustomerForm: CustomerFormScreen,
  LineForm: LineFormScreen,
};
