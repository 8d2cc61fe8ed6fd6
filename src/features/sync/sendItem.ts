import type {ApiClient} from '../../api/createApiClient';
import {readResponse} from '../../api/readResponse';
import type {OutboxItem} from '../../store/outboxItem';

export type RequestHeaders = Record<string, string | undefined>;

type Acknowledgement = {id: string; replayToken?: string};

const VOID_PATHS = {
  entry: '/entries/{id}/void',
  expense: '/expenses/{id}/void',
  cashMovement: '/cash-movements/{id}/void',
} as const;

const EDIT_PATHS = {
  line: '/lines/{id}',
  customer: '/customers/{id}',
  loanAccount: '/loan-accounts/{id}',
} as const;

/** Sends one outbox item to its route. The response carries the id of the stored record. */
export function sendItem(
  api: ApiClient,
  item: OutboxItem,
  headers: RequestHeaders,
): Promise<Acknowledgement> {
  const record = {params: {path: {id: item.entityId}}, headers};
  const command = {
    ...record,
    headers: {...headers, 'Idempotency-Key': item.id},
  };

  switch (item.entityType) {
    case 'daySession':
      return readResponse(
        api.PUT('/day-sessions/{id}', {...record, body: item.payload}),
      );
    case 'entry':
      return readResponse(
        api.PUT('/entries/{id}', {...record, body: item.payload}),
      );
    case 'expense':
      return readResponse(
        api.PUT('/expenses/{id}', {...record, body: item.payload}),
      );
    case 'cashMovement':
      return readResponse(
        api.PUT('/cash-movements/{id}', {...record, body: item.payload}),
      );
    case 'submission':
      return readResponse(
        api.PUT('/submissions/{id}', {...record, body: item.payload}),
      );
    case 'void': {
      const {recordType, voidReason, voidedAt} = item.payload;
      const body = {voidReason, voidedAt, replayToken: item.replayToken};
      return readResponse<Acknowledgement>(
        api.PUT(VOID_PATHS[recordType], {...record, body}),
      );
    }
    case 'customerPin':
      return readResponse(
        api.PUT('/customers/{id}/pin', {...command, body: item.payload}),
      );
    case 'assignments':
      return readResponse(
        api.PUT('/assignments/{date}', {
          ...command,
          params: {path: {date: item.entityId}},
          body: item.payload,
        }),
      );
    default: {
      const path = EDIT_PATHS[item.entityType];
      const edit = item.payload;
      if (edit.operation === 'delete') {
        return readResponse<Acknowledgement>(api.DELETE(path, command));
      }
      return readResponse<Acknowledgement>(
        edit.operation === 'create'
          ? api.PUT(path, {...command, body: edit.values})
          : api.PATCH(path, {...command, body: edit.values}),
      );
    }
  }
}
