import type {Role} from '@dinavaravu/domain';
import {object} from 'yup';
import type {ApiClient} from '../../api/createApiClient';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {formatPhone, parsePhone} from '../../utils/phone';
import {nameSchema, phoneSchema} from '../forms/fieldSchemas';

export type StaffValues = {id: string; name: string; phone: string; role: Role};

export const staffSchema = object({name: nameSchema, phone: phoneSchema});

export function getStaffValues(
  id: string,
  member?: Schemas['Staff'],
): StaffValues {
  return {
    id,
    name: member?.name ?? '',
    phone: member?.phone ? formatPhone(member.phone) : '',
    role: member?.role ?? 'agent',
  };
}

/** Invites or edits a staff member. Saving a deactivated one reactivates them. */
export function saveStaff(
  api: ApiClient,
  {id, name, phone, role}: StaffValues,
  isDeactivated: boolean,
): Promise<Schemas['Staff']> {
  const params = {path: {id}};
  const body = {name, role, phone: parsePhone(phone) ?? phone};
  return readResponse(
    isDeactivated
      ? api.PATCH('/staff/{id}', {params, body: {...body, active: true}})
      : api.PUT('/staff/{id}', {params, body}),
  );
}
