import {between} from 'drizzle-orm';
import {
  assignmentRepository,
  lineRepository,
  staffRepository,
} from '../../../db/repositories';
import {
  type AssignmentRow,
  assignments,
  type LineRow,
  type StaffRow,
} from '../../../db/schema';
import type {FileResponse} from '../../../http/defineRoute';
import {type DayClose, loadDayClose} from '../../daySessions/dayClose';
import {type CurrentClose, describeCurrentClose} from '../currentClose';
import {resolveRange} from '../filter';
import {
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type Sheet,
} from '../formats/sheet';
import {writeWorkbook} from '../formats/workbook';
import type {OpenRange, ReportFilter} from '../schemas';
import {listSessions} from '../sessionQueries';
import {createDayBookSheet} from './dayBookSheet';
import type {FileContext} from './fileContext';
import {
  createAdjustmentsSheet,
  createCustomersSheet,
  createLoansSheet,
} from './loanBookSheets';
import {listCashColumns} from './summarySheets';

function findStaffName(
  context: FileContext,
  staffId: string | null,
): string | null {
  return staffId && staffRepository.getById(context, staffId).name;
}

function* iterateCloses(
  context: FileContext,
  filter: ReportFilter,
): Generator<DayClose & CurrentClose> {
  for (const session of listSessions(context, filter)) {
    const dayClose = loadDayClose(context, session);
    yield {...dayClose, ...describeCurrentClose(context, dayClose)};
  }
}

function createClosesSheet(
  context: FileContext,
  filter: ReportFilter,
): Sheet<DayClose & CurrentClose> {
  const {labels} = context;
  const {columns} = labels;
  return {
    name: labels.titles.closes,
    rows: iterateCloses(context, filter),
    columns: [
      defineDateColumn(columns.date, row => row.session.date),
      defineTextColumn(columns.agent, row =>
        findStaffName(context, row.session.agentId),
      ),
      defineTextColumn(
        columns.status,
        row => labels.domain.dayStatus[row.status],
      ),
      defineAmountColumn(columns.openingCash, row => row.openingCash),
      defineAmountColumn(columns.cash, row => row.cashCollected),
      defineAmountColumn(columns.upi, row => row.expectedUpi),
      ...listCashColumns(labels),
      defineAmountColumn(columns.expectedCash, row => row.expectedCash),
      defineAmountColumn(columns.countedCash, row => row.countedCash),
      defineAmountColumn(columns.variance, row => row.variance),
      defineAmountColumn(
        columns.approvedCash,
        row => row.submission?.approvedTotals?.expectedCash,
      ),
      defineTextColumn(columns.note, row => row.submission?.varianceNote, 40),
    ],
  };
}

function createLineListSheet(context: FileContext): Sheet<LineRow> {
  const {titles, columns, status} = context.labels;
  return {
    name: titles.lines,
    rows: lineRepository
      .listRows(context)
      .sort((first, second) => first.sortOrder - second.sortOrder),
    columns: [
      defineTextColumn(columns.line, line => line.name),
      defineTextColumn(columns.area, line => line.area),
      defineTextColumn(columns.defaultAgent, line =>
        findStaffName(context, line.defaultAgentId),
      ),
      defineTextColumn(columns.status, line =>
        line.deletedAt ? status.deleted : status.active,
      ),
    ],
  };
}

function createAssignmentsSheet(
  context: FileContext,
  {from, to}: ReportFilter,
): Sheet<AssignmentRow> {
  const {titles, columns} = context.labels;
  return {
    name: titles.assignments,
    rows: assignmentRepository.listRows(
      context,
      between(assignments.date, from, to),
    ),
    columns: [
      defineDateColumn(columns.date, row => row.date),
      defineTextColumn(
        columns.line,
        row => lineRepository.getById(context, row.lineId).name,
      ),
      defineTextColumn(columns.agent, row =>
        findStaffName(context, row.agentId),
      ),
      defineTextColumn(columns.recordedBy, row =>
        findStaffName(context, row.assignedBy),
      ),
    ],
  };
}

function createStaffSheet(context: FileContext): Sheet<StaffRow> {
  const {titles, columns, status, domain} = context.labels;
  return {
    name: titles.staff,
    rows: staffRepository
      .listRows(context)
      .sort((first, second) => first.name.localeCompare(second.name)),
    columns: [
      defineTextColumn(columns.name, member => member.name),
      defineTextColumn(columns.phone, member => member.phone, 16),
      defineTextColumn(columns.role, member => domain.role[member.role]),
      defineTextColumn(columns.status, member =>
        member.active ? status.active : status.deactivated,
      ),
    ],
  };
}

/** Includes deleted and voided records. `range` limits the day book, the closes and the assignments. */
export async function writeBusinessExport(
  context: FileContext,
  range: OpenRange,
): Promise<FileResponse> {
  const filter = resolveRange(range);
  const file = await writeWorkbook([
    createLoansSheet(context),
    createCustomersSheet(context),
    await createDayBookSheet(context, filter),
    createClosesSheet(context, filter),
    createAdjustmentsSheet(context),
    createLineListSheet(context),
    createAssignmentsSheet(context, filter),
    createStaffSheet(context),
  ]);
  return {...file, fileName: 'export.xlsx'};
}
