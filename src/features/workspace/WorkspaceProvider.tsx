import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {type FC, type PropsWithChildren, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {updateSyncStatus} from '../../store/syncSlice';
import {selectIsOffline} from '../sync/selectors';
import type {Workspace} from './openWorkspace';
import {WorkspaceContext} from './useWorkspace';

/** Reported connectivity never forbids a request, and a failure shows at once, with a Retry button. */
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });

/** Syncs at launch, on foreground and on reconnect, and pauses polling in the background. */
function startSyncTriggers(
  workspace: Workspace,
  queryClient: QueryClient,
): () => void {
  workspace.resumeSync();
  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      workspace.resumeSync();
    } else {
      workspace.pauseSync();
    }
  });
  const unsubscribeFromConnectivity =
    workspace.services.network.subscribeToConnectivity(isConnected => {
      const hasReconnected =
        isConnected && selectIsOffline(workspace.store.getState());
      workspace.store.dispatch(updateSyncStatus({isConnected}));
      if (hasReconnected) {
        workspace.requestSync();
        queryClient.refetchQueries({type: 'active', stale: true});
      }
    });
  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    workspace.pauseSync();
  };
}

export const WorkspaceProvider: FC<
  PropsWithChildren<{workspace: Workspace}>
> = ({workspace, children}) => {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => startSyncTriggers(workspace, queryClient),
    [workspace, queryClient],
  );
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </WorkspaceContext>
  );
};
