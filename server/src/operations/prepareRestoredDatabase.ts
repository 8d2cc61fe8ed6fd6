import {FIRST_RESTORED_RECEIPT_SEQ} from '@dinavaravu/domain';
import {eq} from 'drizzle-orm';
import type {Database} from '../db/openDatabase';
import {authCodes, businesses, type BusinessRow} from '../db/schema';
import {renewServerEpoch} from '../db/serverEpoch';
import {runInTransaction} from '../db/transaction';

// Ten agent codes a second is above the server's limit on sign-ins.
const AGENT_CODE_INTERVAL_MS = 100;

/**
 * A backup does not show which codes were issued after it, or after an earlier restore of it.
 * The age of the business grows faster than its counter, so it is above every one of them.
 */
function calculateReceiptSeq(business: BusinessRow, timeMs: number): number {
  const ageMs = Math.max(0, timeMs - Date.parse(business.createdAt));
  return Math.max(
    business.receiptSeq,
    FIRST_RESTORED_RECEIPT_SEQ + Math.floor(ageMs / AGENT_CODE_INTERVAL_MS),
  );
}

/**
 * Makes the copy of a backup safe to serve, and returns its new epoch. Call it before `createApp`.
 * `timeMs` must exceed that of an earlier restore by 100 ms for each sign-in between the two.
 */
export function prepareRestoredDatabase(db: Database, timeMs: number): string {
  return runInTransaction(db, () => {
    for (const business of db.select().from(businesses).all()) {
      db.update(businesses)
        .set({receiptSeq: calculateReceiptSeq(business, timeMs)})
        .where(eq(businesses.id, business.id))
        .run();
    }
    // A sign-in code that was used after the backup must not work a second time.
    db.update(authCodes).set({codeHash: null}).run();
    return renewServerEpoch(db);
  });
}
