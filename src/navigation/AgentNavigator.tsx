import type {FC} from 'react';
import {AgentTabs} from './AgentTabs';
import {collectionScreens} from './groups/collectionScreens';
import {dayScreens} from './groups/dayScreens';
import {loanScreens} from './groups/loanScreens';
import {settingsScreens} from './groups/settingsScreens';
import {renderScreenGroups, SCREEN_OPTIONS, Stack} from './stack';

export const agentScreens = {
  AgentTabs,
  ...collectionScreens,
  ...dayScreens,
  ...loanScreens,
  ...settingsScreens,
};

export const AgentNavigator: FC = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {renderScreenGroups(agentScreens)}
  </Stack.Navigator>
);
