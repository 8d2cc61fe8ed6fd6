import {NavigationContainer} from '@react-navigation/native';
import type {FC} from 'react';
import {SplashView} from '../components/ui';
import {useAuthState} from '../features/auth/useAuth';
import {useLaunch} from '../features/auth/useLaunch';
import {useStaffLanguageSync} from '../features/language/useStaffLanguageSync';
import {selectCurrentStaff} from '../features/records/cacheSelectors';
import {selectHasCache} from '../features/sync/selectors';
import {WorkspaceProvider} from '../features/workspace/WorkspaceProvider';
import {FirstSyncScreen} from '../screens/Auth/FirstSyncScreen';
import {useAppSelector} from '../store/hooks';
import {AgentNavigator} from './AgentNavigator';
import {AuthNavigator} from './AuthNavigator';
import {ManagerNavigator} from './ManagerNavigator';
import {useInitialState} from './useInitialState';

const RoleNavigator: FC = () => {
  useStaffLanguageSync();
  const role = useAppSelector(state =>
    selectHasCache(state) ? selectCurrentStaff(state).role : null,
  );
  const initialState = useInitialState(role);
  if (role === null) {
    return <FirstSyncScreen />;
  }
  return (
    <NavigationContainer key={role} initialState={initialState}>
      {role === 'agent' ? (
        <AgentNavigator />
      ) : (
        <ManagerNavigator isOwner={role === 'owner'} />
      )}
    </NavigationContainer>
  );
};

export const RootNavigator: FC = () => {
  const {isLaunched, hasLanguage} = useLaunch();
  const authState = useAuthState();

  if (!isLaunched) {
    return <SplashView />;
  }
  return authState.status === 'signedIn' ? (
    <WorkspaceProvider workspace={authState.workspace}>
      <RoleNavigator />
    </WorkspaceProvider>
  ) : (
    <NavigationContainer>
      <AuthNavigator hasLanguage={hasLanguage} />
    </NavigationContainer>
  );
};
