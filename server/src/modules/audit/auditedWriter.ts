import type {StaffContext} from '../../context';
import {pickChanges} from '../../db/changes';
import type {NewRow, Repository} from '../../db/createRepository';
import {type AuditEvent, recordAuditEvent} from './service';

/** Writes on behalf of a management command: each change is stamped and logged. */
type AuditedWriter<Row> = {
  createRow(context: StaffContext, values: NewRow<Row>): Row;
  /** Writes nothing when `values` equal the row's. */
  changeRow(context: StaffContext, row: Row, values: Partial<Row>): Row;
};

export function createAuditedWriter<Row extends {id: string}>(
  repository: Repository<Row>,
  entityType: AuditEvent['entityType'],
): AuditedWriter<Row> {
  return {
    createRow(context, values) {
      const after = repository.insertRow(context, values);
      recordAuditEvent(context, {
        entityType,
        entityId: after.id,
        action: 'create',
        after,
      });
      return after;
    },
    changeRow(context, before, values) {
      const changes = pickChanges(before, values);
      if (Object.keys(changes).length === 0) {
        return before;
      }
      const after = repository.updateRow(context, before.id, changes);
      const action = 'deletedAt' in changes ? 'delete' : 'update';
      recordAuditEvent(context, {
        entityType,
        entityId: after.id,
        action,
        before,
        after,
      });
      return after;
    },
  };
}
