import {buildAssignmentId} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {assignmentRepository, lineRepository} from '../../db/repositories';
import {createAuditedWriter} from '../audit/auditedWriter';
import {assertAssignable} from '../staff/service';
import {recordLineHolder} from './lineHolders';
import type {AssignmentsInput} from './schemas';

const assignmentWriter = createAuditedWriter(
  assignmentRepository,
  'assignment',
);

export function putAssignments(
  context: StaffContext,
  date: string,
  input: AssignmentsInput,
): void {
  for (const {lineId, agentId} of input.assignments) {
    const id = buildAssignmentId(date, lineId);
    const assignment = assignmentRepository.findById(context, id);
    if (assignment?.agentId === agentId) {
      continue;
    }
    recordLineHolder(
      context,
      lineRepository.getUndeletedById(context, lineId),
      date,
    );
    if (agentId) {
      assertAssignable(context, agentId);
    }
    const values = {id, date, lineId, agentId, assignedBy: context.staff.id};
    if (assignment) {
      assignmentWriter.changeRow(context, assignment, values);
    } else {
      assignmentWriter.createRow(context, values);
    }
  }
}
