import type {FC} from 'react';
import {agentScreens} from './AgentNavigator';
import {customerScreens} from './groups/customerScreens';
import {importScreens} from './groups/importScreens';
import {ownerScreens} from './groups/ownerScreens';
import {reportScreens} from './groups/reportScreens';
import {reviewScreens} from './groups/reviewScreens';
import {ManagerTabs} from './ManagerTabs';
import {renderScreenGroups, SCREEN_OPTIONS, Stack} from './stack';

/** Includes the agent's screens, because a manager may collect. */
export const ManagerNavigator: FC<{isOwner: boolean}> = ({isOwner}) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {renderScreenGroups(
      {ManagerTabs},
      agentScreens,
      customerScreens,
      reviewScreens,
      importScreens,
      reportScreens,
    )}
    {isOwner && renderScreenGroups(ownerScreens)}
  </Stack.Navigator>
);
