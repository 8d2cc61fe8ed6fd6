import {DayDetailScreen} from '../../screens/Manager/DayDetailScreen';
import type {ScreenGroup} from '../types';

export type ReviewParamList = {
  DayDetail: {daySessionId: string};
};

export const reviewScreens: ScreenGroup<keyof ReviewParamList> = {
  DayDetail: DayDetailScreen,
};
