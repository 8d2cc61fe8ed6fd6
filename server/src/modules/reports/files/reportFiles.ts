import type {FileResponse} from '../../../http/defineRoute';
import {writeWorkbook} from '../formats/workbook';
import type {ReportFilter} from '../schemas';
import {writeDayBookPdf} from './dayBookPdf';
import {createDayBookSheet} from './dayBookSheet';
import type {FileContext} from './fileContext';
import {
  createAgentsSheet,
  createCollectionsSheet,
  createLinesSheet,
  createOverdueSheet,
} from './summarySheets';
import {formatCaption} from './text';

export const REPORT_FILE_NAMES = [
  'collections.xlsx',
  'day-book.xlsx',
  'day-book.pdf',
  'overdue.xlsx',
  'lines.xlsx',
  'agents.xlsx',
] as const;

const SHEET_FACTORIES = {
  'collections.xlsx': createCollectionsSheet,
  'day-book.xlsx': createDayBookSheet,
  'overdue.xlsx': createOverdueSheet,
  'lines.xlsx': createLinesSheet,
  'agents.xlsx': createAgentsSheet,
};

export async function writeReportFile(
  context: FileContext,
  fileName: (typeof REPORT_FILE_NAMES)[number],
  filter: ReportFilter,
): Promise<FileResponse> {
  if (fileName === 'day-book.pdf') {
    return {...(await writeDayBookPdf(context, filter)), fileName};
  }
  const sheet = await SHEET_FACTORIES[fileName](context, filter);
  const file = await writeWorkbook([
    {
      caption: formatCaption(context, filter),
      totalLabel: context.labels.total,
      ...sheet,
    },
  ]);
  return {...file, fileName};
}
