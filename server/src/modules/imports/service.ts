import {randomUUID} from 'node:crypto';
import type {StaffContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import type {UploadedFile} from '../../http/defineRoute';
import {readSpreadsheet} from '../../spreadsheets/readSpreadsheet';
import {runExclusively} from '../../runExclusively';
import {yieldToRequests} from '../../yieldToRequests';
import {recordAuditEvent} from '../audit/service';
import {assertWritable} from '../subscription/service';
import {readBookVersion} from './bookVersion';
import {
  type DraftSource,
  getDraftSource,
  getImport,
  markCommitted,
  saveDraft,
} from './drafts';
import {planImport} from './planImport';
import {readLoans} from './readLoans';
import type {ImportMapping, ImportPreview, ImportResult} from './schemas';
import {readStoredBook} from './storedBook';
import {
  pickSampleRows,
  sortRowErrors,
  summarizeLines,
  summarizePlan,
  summarizeTables,
} from './summarize';
import {findLoanTables} from './tables';
import {writeLoans} from './writeLoans';

async function createPreview(
  context: StaffContext,
  source: DraftSource,
): Promise<ImportPreview> {
  const {fileName, sheets, mapping} = source;
  const id = randomUUID();
  const tables = findLoanTables(sheets, mapping);
  const {loans, rowErrors} = await readLoans(
    tables.filter(table => table.missingFields.length === 0),
    mapping.defaultScheduleType,
  );
  saveDraft(context, {...source, id, loans});
  await yieldToRequests();
  const plan = await planImport(
    context.business.id,
    readStoredBook(context),
    loans,
  );
  return {
    ...summarizePlan(id, plan),
    ...summarizeTables(tables),
    fileName,
    hiddenSheetNames: sheets.flatMap(({name, isHidden}) =>
      isHidden && name ? [name] : [],
    ),
    defaultScheduleType: mapping.defaultScheduleType,
    futureStartCount: plan.newLoans.filter(
      loan => loan.startDate > context.today,
    ).length,
    lines: summarizeLines(plan.newLoans),
    sampleRows: pickSampleRows(plan.newLoans),
    rowErrors: sortRowErrors([...rowErrors, ...plan.rowErrors], tables),
  };
}

export function previewImport(
  context: StaffContext,
  {fileName, content}: UploadedFile,
): Promise<ImportPreview> {
  assertWritable(context);
  return runExclusively(async () => {
    const sheets = await readSpreadsheet(content);
    return createPreview(context, {fileName, sheets, mapping: {columns: []}});
  });
}

/** Returns a preview with a new id, so that a commit always saves what its own preview showed. */
export function rematchColumns(
  context: StaffContext,
  id: string,
  changes: ImportMapping,
): Promise<ImportPreview> {
  assertWritable(context);
  const source = getDraftSource(context, id);
  const unchangedColumns = source.mapping.columns.filter(
    column => !changes.columns.some(change => change.key === column.key),
  );
  const mapping = {
    ...source.mapping,
    ...changes,
    columns: [...unchangedColumns, ...changes.columns],
  };
  return runExclusively(() => createPreview(context, {...source, mapping}));
}

/** Plans again, because the book may have changed since the preview, and then writes in one transaction. */
export async function commitImport(
  context: StaffContext,
  id: string,
): Promise<ImportResult> {
  const {fileName, loans, result: earlierResult} = getImport(context, id);
  if (earlierResult) {
    return earlierResult;
  }
  assertWritable(context);
  const bookVersion = readBookVersion(context);
  const book = readStoredBook(context);
  const plan = await planImport(context.business.id, book, loans);
  const result = summarizePlan(id, plan);

  await yieldToRequests();
  if (readBookVersion(context) !== bookVersion) {
    return commitImport(context, id);
  }
  runInTransaction(context.db, () => {
    writeLoans(context, book, plan.newLoans);
    markCommitted(context, result);
    recordAuditEvent(context, {
      entityType: 'import',
      entityId: id,
      action: 'create',
      after: {fileName, ...result},
    });
  });
  return result;
}
