/** A synchronous key-value store. `set` throws when the value was not stored. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  clearAll(): void;
}

export interface StorageService {
  /** `storeId` consists of letters, digits, `-` and `.`. */
  openStore(storeId: string): KeyValueStore;
}

/** Device preferences that belong to no staff member, such as the language. */
export interface PreferenceService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Secure storage for the session token. Its value may outlive a reinstall. */
export interface TokenService {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
