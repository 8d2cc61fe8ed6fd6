import {CustomerScreen} from '../../screens/Manager/CustomerScreen';
import {CustomerFormScreen} from '../../screens/Manager/CustomerFormScreen';
import {LineFormScreen} from '../../screens/Manager/LineFormScreen';
import {LoanFormScreen} from '../../screens/Manager/LoanFormScreen';
import {RouteOrderScreen} from '../../screens/Manager/RouteOrderScreen';
import type {ScreenGroup} from '../types';

export type CustomerParamList = {
  Customer: {customerId: string};
  CustomerForm: {customerId?: string; lineId?: string} | undefined;
  LineForm: {lineId?: string} | undefined;
  LoanForm: {
    customerId: string;
    loanAccountId?: string;
    isNewCustomer?: boolean;
  };
  RouteOrder: {lineId: string};
};

export const customerScreens: ScreenGroup<keyof CustomerParamList> = {
  Customer: CustomerScreen,
  CustomerForm: CustomerFormScreen,
  LineForm: LineFormScreen,
  LoanForm: LoanFormScreen,
  RouteOrder: RouteOrderScreen,
};
