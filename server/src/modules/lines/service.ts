import type {StaffContext} from '../../context';
import {lineRepository} from '../../db/repositories';
import type {LineRow} from '../../db/schema';
import {ApiError} from '../../errors';
import {recordLineHolder} from '../assignments/lineHolders';
import {createAuditedWriter} from '../audit/auditedWriter';
import {listLineCustomers} from '../customers/service';
import {assertAssignable} from '../staff/service';
import {assertInScope} from '../sync/scope';
import type {LineInput} from './schemas';

const lineWriter = createAuditedWriter(lineRepository, 'line');

export function readLine(context: StaffContext, id: string): LineRow {
  assertInScope(context, 'lineIds', id);
  return lineRepository.getById(context, id);
}

export function patchLine(
  context: StaffContext,
  id: string,
  patch: Partial<LineInput>,
): LineRow {
  const line = lineRepository.getUndeletedById(context, id);
  if (patch.defaultAgentId && patch.defaultAgentId !== line.defaultAgentId) {
    assertAssignable(context, patch.defaultAgentId);
  }
  recordLineHolder(context, line, context.today);
  return lineWriter.changeRow(context, line, patch);
}

export function putLine(
  context: StaffContext,
  id: string,
  input: LineInput,
): LineRow {
  if (lineRepository.findById(context, id)) {
    return patchLine(context, id, input);
  }
  if (input.defaultAgentId) {
    assertAssignable(context, input.defaultAgentId);
  }
  return lineWriter.createRow(context, {
    id,
    area: '',
    sortOrder: 0,
    collectionWeekdays: [],
    ...input,
  });
}

export function deleteLine(context: StaffContext, id: string): LineRow {
  const line = lineRepository.getById(context, id);
  const customerCount = listLineCustomers(context, id).length;
  if (customerCount > 0) {
    throw new ApiError(
      'line_not_empty',
      `Line ${id} has ${customerCount} customers.`,
    );
  }
  return lineWriter.changeRow(context, line, {
    deletedAt: line.deletedAt ?? context.now,
  });
}
