import {IMPORT_FIELDS, SCHEDULE_TYPES} from '@dinavaravu/domain';
import {z} from 'zod';

const importFieldSchema = z.enum(IMPORT_FIELDS).meta({id: 'ImportField'});

const rowErrorSchema = z
  .object({
    sheetName: z
      .string()
      .nullable()
      .describe('Null when the file has one sheet.'),
    row: z.int(),
    column: z.string().describe('The header as the file has it.'),
    value: z.string(),
    customerName: z.string(),
    cause: z.enum([
      'empty',
      'too_long',
      'text_lost',
      'formula_error',
      'extra_cells',
      'phone_invalid',
      'phone_digits_lost',
      'schedule_unknown',
      'date_invalid',
      'date_month_first',
      'amount_invalid',
      'amount_zero',
      'amount_merged',
      'total_below_principal',
      'instalment_above_total',
      'too_many_instalments',
      'paid_above_total',
      'balance_above_total',
      'paid_balance_mismatch',
      'duplicate_account',
      'account_in_use',
      'account_changed',
      'duplicate_row',
      'similar_loan',
    ]),
  })
  .meta({id: 'ImportRowError'});

const columnChoiceSchema = z.object({
  key: z.string().max(200),
  field: z.enum([...IMPORT_FIELDS, 'unused']),
});

const importColumnSchema = z
  .object({
    ...columnChoiceSchema.shape,
    header: z.string(),
    sampleValue: z.string(),
  })
  .meta({id: 'ImportColumn'});

export const importMappingSchema = z
  .object({
    columns: z.array(columnChoiceSchema).max(100).default([]),
    defaultScheduleType: z
      .enum(SCHEDULE_TYPES)
      .optional()
      .describe('Applies to rows that name no schedule.'),
  })
  .meta({id: 'ImportMapping'});

const totalFields = {
  customerCount: z.int(),
  loanAccountCount: z.int(),
  totalOutstanding: z.int(),
};

export const importResultSchema = z
  .object({
    id: z.string(),
    lineCount: z.int(),
    ...totalFields,
    existingLoanCount: z.int(),
    existingOutstanding: z.int().describe('As the file states it.'),
  })
  .meta({
    id: 'ImportResult',
    description:
      'The totals cover the loans that the import adds. The `existing` fields cover the rows that the business already has.',
  });

export const importPreviewSchema = z
  .object({
    ...importResultSchema.shape,
    fileName: z.string(),
    columns: z.array(importColumnSchema),
    defaultScheduleType: z.enum(SCHEDULE_TYPES).optional(),
    incompleteTables: z
      .array(
        z.object({
          sheetName: z.string().nullable(),
          rowCount: z.int(),
          missingFields: z.array(importFieldSchema),
        }),
      )
      .describe(
        'Tables that are left out because they lack a required column.',
      ),
    hiddenSheetNames: z
      .array(z.string())
      .describe('Sheets that are left out because they are hidden.'),
    futureStartCount: z
      .int()
      .describe('The number of loans that start after today.'),
    lines: z.array(z.object({name: z.string(), ...totalFields})),
    sampleRows: z.array(
      z
        .object({
          row: z.int(),
          lineName: z.string(),
          name: z.string(),
          scheduleType: z.enum(SCHEDULE_TYPES),
          intervalDays: z.int().nullable(),
          startDate: z.string(),
          instalmentAmount: z.int(),
          totalPayable: z.int(),
          outstanding: z.int(),
        })
        .meta({id: 'ImportSampleRow'}),
    ),
    rowErrors: z.array(rowErrorSchema),
  })
  .meta({id: 'ImportPreview'});

export type ImportField = z.infer<typeof importFieldSchema>;
export type RowError = z.infer<typeof rowErrorSchema>;
export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ImportMapping = z.infer<typeof importMappingSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
