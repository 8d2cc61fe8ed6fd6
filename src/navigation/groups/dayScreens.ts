import type {CashMovementKind} from '@dinavaravu/domain';
import {CashMovementScreen} from '../../screens/Agent/CashMovementScreen';
import {EarlierDayScreen} from '../../screens/Agent/EarlierDayScreen';
import {ExpenseScreen} from '../../screens/Agent/ExpenseScreen';
import type {ScreenGroup} from '../types';

export type DayParamList = {
  EarlierDay: {daySessionId: string};
  Expense: {daySessionId: string};
  CashMovement: {daySessionId: string; kind: CashMovementKind};
};

export const dayScreens: ScreenGroup<keyof DayParamList> = {
  EarlierDay: EarlierDayScreen,
  Expense: ExpenseScreen,
  CashMovement: CashMovementScreen,
};
