import {getBusinessDate} from '@dinavaravu/domain';
import type {Logger} from 'pino';
import type {AppConfig} from './config';
import type {Database} from './db/openDatabase';
import type {BusinessRow, StaffRow, TokenRow} from './db/schema';
import type {CodeSender} from './modules/auth/codeSender';
import type {MediaStore} from './modules/media/mediaStore';
import type {SyncActivity} from './modules/sync/syncActivity';

/** What an entry point passes to `createApp`. */
export type AppDependencies = {
  config: AppConfig;
  db: Database;
  logger: Logger;
  mediaStore: MediaStore;
  codeSender: CodeSender;
  generateCode(): string;
  getTimeMs(): number;
};

export type AppContext = AppDependencies & {
  serverEpoch: string;
  syncActivity: SyncActivity;
};

export type RequestContext = AppContext & {
  /** The ISO timestamp at which the request is handled. */
  now: string;
  /** The business date of `now`. */
  today: string;
};

export type AccountContext = RequestContext & {token: TokenRow};

export type StaffContext = AccountContext & {
  staff: StaffRow;
  business: BusinessRow;
};

export function createRequestContext(context: AppContext): RequestContext {
  const timeMs = context.getTimeMs();
  return {
    ...context,
    now: new Date(timeMs).toISOString(),
    today: getBusinessDate(timeMs),
  };
}
