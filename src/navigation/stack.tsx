import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC, ReactElement} from 'react';

/** `ScreenGroup` types each screen against its parameters, so the navigator itself needs no list. */
export const Stack = createNativeStackNavigator();

/** Each screen renders its own header. */
export const SCREEN_OPTIONS = {headerShown: false};

export function renderScreenGroups(
  ...groups: Record<string, FC<never>>[]
): ReactElement[] {
  return groups
    .flatMap(group => Object.entries(group))
    .map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component as FC} />
    ));
}
