import {LANGUAGES} from '@dinavaravu/domain';
import {z} from 'zod';
import {runInTransaction} from '../../db/transaction';
import {defineRoute} from '../../http/defineRoute';
import {noteSchema} from '../../http/fields';
import {businessSchema} from '../businesses/schemas';
import {staffSchema} from '../staff/schemas';
import {
  cancelBusinessDeletion,
  requestBusinessDeletion,
} from './businessDeletion';
import {deleteAccount, setStaffLanguage} from './service';

const businessDeletion = {
  path: '/business-deletion',
  access: 'owner',
  isCommand: true,
  isAllowedWhileReadOnly: true,
  response: businessSchema,
} as const;

export const accountRoutes = [
  defineRoute({
    method: 'put',
    path: '/account/language',
    summary: 'Record the language that the caller uses',
    access: 'staff',
    body: z.object({lang: z.enum(LANGUAGES)}),
    response: staffSchema,
    handleRequest: ({context, body}) =>
      runInTransaction(context.db, () => setStaffLanguage(context, body.lang)),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    summary:
      "Delete the caller's sign-in and phone number. Their records stay.",
    access: 'token',
    response: z.object({isDeleted: z.boolean()}),
    handleRequest({context}) {
      runInTransaction(context.db, () => deleteAccount(context));
      return {isDeleted: true};
    },
  }),
  defineRoute({
    ...businessDeletion,
    method: 'put',
    summary: 'Make the business read-only and schedule its purge',
    body: z.object({businessName: noteSchema}),
    handleRequest: ({context, body}) =>
      requestBusinessDeletion(context, body.businessName),
  }),
  defineRoute({
    ...businessDeletion,
    method: 'delete',
    summary: 'Undo the deletion of the business',
    handleRequest: ({context}) => cancelBusinessDeletion(context),
  }),
];
