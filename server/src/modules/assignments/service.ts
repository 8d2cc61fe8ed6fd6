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
    recordLineHolder(
      context,
      lineRepository.getUndeletedById(context, lineId),
      date,
    );
    if (agentId) {
      assertAssignable(context, agentId);
    }
    const values = {
      id: buildAssignmentId(date, lineId),
      date,
      lineId,
      agentId,
      assignedBy: context.staff.id,
    };
    const assignment = assignmentRepository.findById(context, values.id);
    if (!assignment) {
      assignmentWriter.createRow(context, values);
    } else if (assignment.agentId !== agentId) {
      assignmentWriter.changeRow(context, assignment, values);
    }
  }
}
