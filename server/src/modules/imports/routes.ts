import {LANGUAGES, LIMITS} from '@dinavaravu/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/fields';
import {WORKBOOK_CONTENT_TYPE} from '../reports/formats/workbook';
import {
  importMappingSchema,
  importPreviewSchema,
  importResultSchema,
} from './schemas';
import {commitImport, previewImport, rematchColumns} from './service';
import {buildTemplate} from './template';

export const importRoutes = [
  defineRoute({
    method: 'get',
    path: '/imports/template',
    summary: 'Download the blank import template',
    access: 'manager',
    query: z.object({lang: z.enum(LANGUAGES).optional()}),
    response: [WORKBOOK_CONTENT_TYPE],
    handleRequest: async ({context, query}) => ({
      contentType: WORKBOOK_CONTENT_TYPE,
      fileName: 'dinavaravu-template.xlsx',
      content: await buildTemplate(query.lang ?? context.staff.lang),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/imports',
    summary: 'Preview the import of an .xlsx or CSV file',
    access: 'manager',
    maxUploadBytes: LIMITS.spreadsheetBytes,
    response: importPreviewSchema,
    handleRequest: ({context, getFile}) => previewImport(context, getFile()),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/{id}/columns',
    summary: 'Preview the same file with other column matches',
    access: 'manager',
    params: idParamsSchema,
    body: importMappingSchema,
    response: importPreviewSchema,
    handleRequest: ({context, params, body}) =>
      rematchColumns(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/{id}/commit',
    summary: 'Add the missing loans of a previewed file',
    access: 'manager',
    params: idParamsSchema,
    response: importResultSchema,
    handleRequest: ({context, params}) => commitImport(context, params.id),
  }),
];
