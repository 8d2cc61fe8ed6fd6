import type {Edit} from '../../store/outboxItem';

type EditItem<Input, Item> = {
  entityId: string;
  createdAt: string;
  payload: Edit<Input, Partial<Item>>;
};

/** Applies an unsent edit to `recordsById` as the server will. */
export function applyEdit<
  Item extends {id: string; deletedAt: string | null},
  Input,
>(
  recordsById: Map<string, Item>,
  {entityId, createdAt, payload}: EditItem<Input, NoInfer<Item>>,
  createRecord: (values: Input) => NoInfer<Item>,
): void {
  const record = recordsById.get(entityId);
  if (payload.operation === 'create') {
    recordsById.set(entityId, record ?? createRecord(payload.values));
  } else if (record) {
    const changes =
      payload.operation === 'update' ? payload.values : {deletedAt: createdAt};
    recordsById.set(entityId, {...record, ...changes});
  }
}

export function listUndeleted<Item extends {deletedAt: string | null}>(
  recordsById: Map<string, Item>,
): Item[] {
  return [...recordsById.values()].filter(record => !record.deletedAt);
}
