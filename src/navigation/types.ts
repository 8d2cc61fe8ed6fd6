import type {SessionStatus} from '@dinavaravu/domain';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {FC} from 'react';
import type {UnboundAccount} from '../features/auth/useSignIn';
import type {CollectionParamList} from './groups/collectionScreens';
import type {CustomerParamList} from './groups/customerScreens';
import type {DayParamList} from './groups/dayScreens';
import type {ImportParamList} from './groups/importScreens';
import type {LoanParamList} from './groups/loanScreens';
import type {OwnerParamList} from './groups/ownerScreens';
import type {ReportParamList} from './groups/reportScreens';
import type {ReviewParamList} from './groups/reviewScreens';
import type {SettingsParamList} from './groups/settingsScreens';

export type AuthParamList = {
  Language: undefined;
  Phone: undefined;
  Code: {phone: string; resendAfterSeconds: number};
  ChooseBusiness: UnboundAccount;
  CreateBusiness: UnboundAccount;
  Privacy: undefined;
};

export type AgentTabParamList = {
  Today: undefined;
  Route: undefined;
  Day: {section?: 'close'} | undefined;
  Settings: undefined;
  /** Leads a manager who collects back to their own tabs. */
  ManagerHome: undefined;
};

export type ManagerTabParamList = {
  Dashboard: undefined;
  Assign: undefined;
  Customers: undefined;
  CloseReview: {status?: SessionStatus} | undefined;
  Settings: undefined;
};

/** The stack of a signed-in user. Each role's navigator registers the groups that the role may open. */
export type AppParamList = {
  AgentTabs: NavigatorScreenParams<AgentTabParamList> | undefined;
  ManagerTabs: NavigatorScreenParams<ManagerTabParamList> | undefined;
} & CollectionParamList &
  CustomerParamList &
  DayParamList &
  ImportParamList &
  LoanParamList &
  OwnerParamList &
  ReportParamList &
  ReviewParamList &
  SettingsParamList;

export type AuthScreenProps<Name extends keyof AuthParamList> =
  NativeStackScreenProps<AuthParamList, Name>;

export type AppScreenProps<Name extends keyof AppParamList> =
  NativeStackScreenProps<AppParamList, Name>;

export type AgentTabProps<Name extends keyof AgentTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<AgentTabParamList, Name>,
    AppScreenProps<'AgentTabs'>
  >;

export type ManagerTabProps<Name extends keyof ManagerTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<ManagerTabParamList, Name>,
    AppScreenProps<'ManagerTabs'>
  >;

export type ScreenGroup<Names extends keyof AppParamList> = {
  [Name in Names]: FC<AppScreenProps<Name>>;
};
