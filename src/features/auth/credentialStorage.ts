import type {Services} from '../../services/types';
import type {Credentials} from '../../store/createStore';
import {
  decodeStoredValue,
  encodeStoredValue,
} from '../../store/persistence/storedValue';

const INSTALLATION_KEY = 'hasSignedIn';

export type CredentialServices = Pick<Services, 'preferences' | 'tokens'>;

/** The token and its staff member are one value, so that no failure can pair them wrongly. */
export async function saveCredentials(
  {preferences, tokens}: CredentialServices,
  credentials: Credentials,
): Promise<void> {
  await tokens.setToken(encodeStoredValue(credentials));
  await preferences.setItem(INSTALLATION_KEY, 'true');
}

/**
 * The iOS Keychain outlives a reinstall, but the record of used receipt numbers does not. Such a
 * token is dropped, so that a new sign-in gets a new agent code.
 */
export async function loadCredentials({
  preferences,
  tokens,
}: CredentialServices): Promise<Credentials | null> {
  if ((await preferences.getItem(INSTALLATION_KEY)) === null) {
    await tokens.clearToken();
    return null;
  }
  return decodeStoredValue(await tokens.getToken());
}
