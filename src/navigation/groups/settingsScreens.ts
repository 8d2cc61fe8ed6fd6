import {DeleteAccountScreen} from '../../screens/Settings/DeleteAccountScreen';
import {PrivacyScreen} from '../../screens/Settings/PrivacyScreen';
import {SyncScreen} from '../../screens/Settings/SyncScreen';
import type {ScreenGroup} from '../types';

export type SettingsParamList = {
  Sync: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: ScreenGroup<keyof SettingsParamList> = {
  Sync: SyncScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};
