import {
  and,
  desc,
  eq,
  isNull,
  lt,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {type ImportRow, imports} from '../../db/schema';
import {runInTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import type {ImportResult} from './schemas';

const DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000;
const MAX_DRAFT_COUNT = 5;

export type DraftSource = Pick<ImportRow, 'fileName' | 'sheets' | 'mapping'>;

function matchImport({business}: StaffContext, id: string): SQL | undefined {
  return and(eq(imports.businessId, business.id), eq(imports.id, id));
}

function throwExpired(id: string): never {
  throw new ApiError(
    'import_expired',
    `Import ${id} is unknown or has expired.`,
  );
}

/** Stores a preview. Deletes the expired previews of every business, and the oldest ones of this business. */
export function saveDraft(
  {db, business, now}: StaffContext,
  draft: DraftSource & Pick<ImportRow, 'id' | 'loans'>,
): void {
  const isOwn = eq(imports.businessId, business.id);
  const expiryTimestamp = new Date(
    Date.parse(now) - DRAFT_LIFETIME_MS,
  ).toISOString();
  const newestIds = db
    .select({id: imports.id})
    .from(imports)
    .where(isOwn)
    .orderBy(desc(sql`rowid`))
    .limit(MAX_DRAFT_COUNT);
  runInTransaction(db, () => {
    db.insert(imports)
      .values({...draft, businessId: business.id, createdAt: now})
      .run();
    db.delete(imports)
      .where(
        and(
          isNull(imports.result),
          or(
            lt(imports.createdAt, expiryTimestamp),
            and(isOwn, notInArray(imports.id, newestIds)),
          ),
        ),
      )
      .run();
  });
}

export function getDraftSource(context: StaffContext, id: string): DraftSource {
  const {fileName, sheets, mapping, result} = imports;
  return (
    context.db
      .select({fileName, sheets, mapping})
      .from(imports)
      .where(and(matchImport(context, id), isNull(result)))
      .get() ?? throwExpired(id)
  );
}

export function getImport(
  context: StaffContext,
  id: string,
): Pick<ImportRow, 'fileName' | 'loans' | 'result'> {
  const {fileName, loans, result} = imports;
  return (
    context.db
      .select({fileName, loans, result})
      .from(imports)
      .where(matchImport(context, id))
      .get() ?? throwExpired(id)
  );
}

/** Keeps `result` for a repeated commit and drops the content of the file. */
export function markCommitted(
  context: StaffContext,
  result: ImportResult,
): void {
  context.db
    .update(imports)
    .set({result, sheets: [], loans: []})
    .where(matchImport(context, result.id))
    .run();
}
