import {EarlierDayScreen} from '../../screens/Agent/EarlierDayScreen';
import type {ScreenGroup} from '../types';

export type DayParamList = {
  EarlierDay: {daySessionId: string};
};

export const dayScreens: ScreenGroup<keyof DayParamList> = {
  EarlierDay: EarlierDayScreen,
};
