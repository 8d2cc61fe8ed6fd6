import {OVERDUE_AGES} from '@dinavaravu/domain';
import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute';
import {createPageSchema, pageQuerySchema, readPage} from '../../http/paging';
import {runExclusively} from '../../runExclusively';
import {readDayBookPage} from './dayBook';
import {PDF_CONTENT_TYPE} from './formats/pdfDocument';
import {WORKBOOK_CONTENT_TYPE} from './formats/workbook';
import {writeBusinessExport} from './files/businessExport';
import {REPORT_FILE_NAMES, writeReportFile} from './files/reportFiles';
import {writeStatementPdf} from './files/statementPdf';
import {writeStatementWorkbook} from './files/statementSheet';
import {createFileContext} from './files/fileContext';
import {assertValidFilter} from './filter';
import {listOverdueAccounts} from './overdue';
import {
  dayBookRecordSchema,
  languageSchema,
  openRangeSchema,
  overdueAccountSchema,
  reportFilterSchema,
  reportSummarySchema,
  statementFilterSchema,
  statementSchema,
} from './schemas';
import {readStatement} from './statement';
import {readReportSummary} from './summary';

const pagedFilterSchema = reportFilterSchema.extend(pageQuerySchema.shape);

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/reports/summary',
    summary: 'Total a date range by day, line and agent',
    access: 'manager',
    query: reportFilterSchema,
    response: reportSummarySchema,
    handleRequest({context, query}) {
      assertValidFilter(context, query);
      return readReportSummary(context, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reports/day-book',
    summary: 'List the entries, expenses and cash movements of a date range',
    access: 'manager',
    query: pagedFilterSchema,
    response: createPageSchema(dayBookRecordSchema),
    handleRequest({context, query}) {
      assertValidFilter(context, query);
      return readDayBookPage(context, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reports/overdue',
    summary: 'List the accounts that are overdue at the end of a date range',
    access: 'manager',
    query: pagedFilterSchema.extend({age: z.enum(OVERDUE_AGES).optional()}),
    response: createPageSchema(overdueAccountSchema),
    async handleRequest({context, query}) {
      assertValidFilter(context, query);
      const accounts = await listOverdueAccounts(context, query);
      return readPage(query, ({offset, limit}) =>
        accounts.slice(offset, offset + limit),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reports/files/{fileName}',
    summary: 'Download a report of a date range',
    access: 'manager',
    params: z.object({fileName: z.enum(REPORT_FILE_NAMES)}),
    query: reportFilterSchema.extend({language: languageSchema}),
    response: [WORKBOOK_CONTENT_TYPE, PDF_CONTENT_TYPE],
    handleRequest({context, params, query}) {
      assertValidFilter(context, query);
      const writeFile = () =>
        writeReportFile(
          createFileContext(context, query.language),
          params.fileName,
          query,
        );
      // Only the day book grows with the number of records.
      return params.fileName.startsWith('day-book')
        ? runExclusively(writeFile)
        : writeFile();
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reports/statement',
    summary: "Read a customer's statement",
    access: 'manager',
    query: statementFilterSchema,
    response: statementSchema,
    handleRequest: ({context, query}) => readStatement(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/statement/{format}',
    summary: "Download a customer's statement",
    access: 'manager',
    params: z.object({format: z.enum(['xlsx', 'pdf'])}),
    query: statementFilterSchema.extend({language: languageSchema}),
    response: [WORKBOOK_CONTENT_TYPE, PDF_CONTENT_TYPE],
    async handleRequest({context, params: {format}, query}) {
      const writeFile =
        format === 'pdf' ? writeStatementPdf : writeStatementWorkbook;
      const file = await writeFile(
        createFileContext(context, query.language),
        readStatement(context, query),
        query,
      );
      return {...file, fileName: `statement.${format}`};
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reports/export',
    summary:
      "Download all of the business's data. A date range limits only its dated records",
    access: 'owner',
    query: openRangeSchema.extend({language: languageSchema}),
    response: [WORKBOOK_CONTENT_TYPE],
    handleRequest: ({context, query}) =>
      runExclusively(() =>
        writeBusinessExport(createFileContext(context, query.language), query),
      ),
  }),
];
