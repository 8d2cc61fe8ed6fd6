import {createContext, useContext, useSyncExternalStore} from 'react';
import type {AuthController, AuthState} from './createAuthController';

export const AuthContext = createContext<AuthController | null>(null);

export const useAuth = (): AuthController => {
  const controller = useContext(AuthContext);
  if (controller === null) {
    throw new Error('useAuth was called outside AuthContext.');
  }
  return controller;
};

export const useAuthState = (): AuthState => {
  const {subscribe, getState} = useAuth();
  return useSyncExternalStore(subscribe, getState);
};
