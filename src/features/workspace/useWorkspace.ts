import {createContext, useContext} from 'react';
import type {Workspace} from './openWorkspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = (): Workspace => {
  const workspace = useContext(WorkspaceContext);
  if (workspace === null) {
    throw new Error('useWorkspace was called outside WorkspaceProvider.');
  }
  return workspace;
};
