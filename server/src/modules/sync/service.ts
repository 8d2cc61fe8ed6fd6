import type {StaffContext} from '../../context';
import {describeBusiness} from '../businesses/service';
import {getLastReceiptSequence} from '../entries/receiptQueries';
import {readCollections} from './collections';
import {type Cursor, decodeCursor, encodeCursor} from './cursor';
import type {Collections, Pull} from './schemas';
import {getScope, hashScope, hashStaff} from './scope';

/** Returns the cursor if it was issued to the caller by this database today. */
function findCurrentCursor(
  context: StaffContext,
  since?: string,
): Cursor | null {
  const {serverEpoch, today, business} = context;
  const cursor = decodeCursor(since);
  const isCurrent =
    cursor?.epoch === serverEpoch &&
    cursor.date === today &&
    cursor.staffHash === hashStaff(context) &&
    cursor.sequence <= business.changeSequence;
  return isCurrent ? cursor : null;
}

function omitEmptyCollections(collections: Collections): Partial<Collections> {
  return Object.fromEntries(
    Object.entries(collections).filter(([, records]) => records.length > 0),
  );
}

export function issueCursor(context: StaffContext, scopeHash: string): string {
  return encodeCursor({
    epoch: context.serverEpoch,
    sequence: context.business.changeSequence,
    date: context.today,
    staffHash: hashStaff(context),
    scopeHash,
  });
}

export function pullChanges(context: StaffContext, since?: string): Pull {
  const {serverEpoch, now, today, business} = context;
  context.syncActivity.recordSync(context.staff, now);
  const previousCursor = findCurrentCursor(context, since);
  if (previousCursor?.sequence === business.changeSequence) {
    return {
      cursor: encodeCursor(previousCursor),
      serverEpoch,
      serverTime: now,
      isFullSnapshot: false,
    };
  }

  const scope = getScope(context);
  const scopeHash = hashScope(context, scope);
  const sinceSequence =
    previousCursor?.scopeHash === scopeHash ? previousCursor.sequence : null;
  const isFullSnapshot = sinceSequence === null;
  const collections = readCollections(context, scope, sinceSequence);
  const hasBusinessChanged =
    isFullSnapshot || business.settingsSequence > sinceSequence;
  return {
    cursor: issueCursor(context, scopeHash),
    serverEpoch,
    serverTime: now,
    isFullSnapshot,
    lastReceiptSequence: getLastReceiptSequence(context),
    business: hasBusinessChanged
      ? describeBusiness(business, today)
      : undefined,
    ...(isFullSnapshot ? collections : omitEmptyCollections(collections)),
  };
}
