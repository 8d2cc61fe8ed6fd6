import type {Language} from '@dinavaravu/domain';
import type {paths} from '../../api/schema';
import type {FileRequest} from '../files/useShareFile';
import type {StatementFilter} from './queries';
import type {ReportFilter, ReportRange} from './reportFilter';

export type ReportFileName =
  paths['/reports/files/{fileName}']['get']['parameters']['path']['fileName'];

type FileFormat = 'xlsx' | 'pdf';

/** A Tamil character takes 3 of the 255 bytes that a file name may have. */
const MAX_TITLE_LENGTH = 60;

export function getFileFormat(fileName: string): FileFormat {
  return fileName.endsWith('.pdf') ? 'pdf' : 'xlsx';
}

/** `Day-book_2027-01-04_2027-01-08.pdf`. Keeps only the Latin and Tamil letters and the digits of `title`. */
function buildFileName(
  title: string,
  {from, to}: Partial<ReportRange>,
  format: FileFormat,
): string {
  const words = title
    .slice(0, MAX_TITLE_LENGTH)
    .match(/[a-z\d\u0B80-\u0BFF]+/gi);
  const parts = new Set([words?.join('-'), from, to].filter(Boolean));
  return `${[...parts].join('_')}.${format}`;
}

export function createReportRequest(
  title: string,
  fileName: ReportFileName,
  query: ReportFilter & {language: Language},
): FileRequest {
  return {
    fileName: buildFileName(title, query, getFileFormat(fileName)),
    requestFile: api =>
      api.GET('/reports/files/{fileName}', {
        params: {path: {fileName}, query},
        parseAs: 'blob',
      }),
  };
}

export function createStatementRequest(
  title: string,
  format: FileFormat,
  query: StatementFilter & {language: Language},
): FileRequest {
  return {
    fileName: buildFileName(title, query, format),
    requestFile: api =>
      api.GET('/reports/statement/{format}', {
        params: {path: {format}, query},
        parseAs: 'blob',
      }),
  };
}

export function createExportRequest(
  title: string,
  query: Partial<ReportRange> & {language: Language},
): FileRequest {
  return {
    fileName: buildFileName(title, query, 'xlsx'),
    requestFile: api =>
      api.GET('/reports/export', {params: {query}, parseAs: 'blob'}),
  };
}
