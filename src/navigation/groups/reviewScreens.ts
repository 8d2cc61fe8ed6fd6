import {AgentMapScreen} from '../../screens/Manager/AgentMapScreen';
import {DayDetailScreen} from '../../screens/Manager/DayDetailScreen';
import {FlaggedEntriesScreen} from '../../screens/Manager/FlaggedEntriesScreen';
import type {ScreenGroup} from '../types';

export type ReviewParamList = {
  AgentMap: undefined;
  /** `recordId` names the record whose sheet is open. */
  DayDetail: {daySessionId: string; recordId?: string};
  FlaggedEntries: undefined;
};

export const reviewScreens: ScreenGroup<keyof ReviewParamList> = {
  AgentMap: AgentMapScreen,
  DayDetail: DayDetailScreen,
  FlaggedEntries: FlaggedEntriesScreen,
};
