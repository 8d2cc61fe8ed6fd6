import type {Credentials, StoreServices} from '../../store/createStore';
import {
  type AccessEndCause,
  openWorkspace,
  type Workspace,
} from '../workspace/openWorkspace';
import {
  type CredentialServices,
  loadCredentials,
  saveCredentials,
} from './credentialStorage';

export type AuthState =
  | {status: 'signedOut'; cause: AccessEndCause | null}
  | {status: 'signedIn'; workspace: Workspace};

export type AuthController = {
  getState(): AuthState;
  subscribe(listener: () => void): () => void;
  /** Opens the workspace of the stored credentials, if there are any. */
  restoreSignIn(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Works offline. Clears the cache and keeps the outbox for that person's next sign-in. */
  signOut(cause?: AccessEndCause): Promise<void>;
};

export function createAuthController(
  services: StoreServices & CredentialServices,
): AuthController {
  const listeners = new Set<() => void>();
  let state: AuthState = {status: 'signedOut', cause: null};

  function setState(nextState: AuthState): void {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function enterWorkspace(credentials: Credentials): Promise<void> {
    setState({
      status: 'signedIn',
      workspace: await openWorkspace(services, credentials, signOut),
    });
  }

  async function signOut(cause?: AccessEndCause): Promise<void> {
    if (state.status !== 'signedIn') {
      return;
    }
    const {workspace} = state;
    workspace.close();
    setState({status: 'signedOut', cause: cause ?? null});
    // Offline, the server keeps a token that no longer exists anywhere else.
    workspace.api.POST('/auth/sign-out').catch(() => undefined);
    workspace.storage.clearCache();
    await services.tokens.clearToken();
  }

  return {
    signOut,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restoreSignIn() {
      const credentials = await loadCredentials(services);
      if (credentials && state.status === 'signedOut') {
        await enterWorkspace(credentials);
      }
    },
    async signIn(credentials) {
      await saveCredentials(services, credentials);
      await enterWorkspace(credentials);
    },
  };
}
