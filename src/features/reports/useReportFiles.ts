import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import type {FileRequest} from '../files/useShareFile';
import {createReportRequest, type ReportFileName} from './fileRequests';
import type {ReportFilter} from './reportFilter';

export const REPORT_NAMES = [
  'collections',
  'dayBook',
  'overdue',
  'lines',
  'agents',
] as const;

export type ReportName = (typeof REPORT_NAMES)[number];

const FILE_NAMES: Record<ReportName, ReportFileName[]> = {
  collections: ['collections.xlsx'],
  dayBook: ['day-book.xlsx', 'day-book.pdf'],
  overdue: ['overdue.xlsx'],
  lines: ['lines.xlsx'],
  agents: ['agents.xlsx'],
};

/** Returns a function that lists the files of a report, in the interface language. */
export const useReportFiles = (
  filter: ReportFilter,
): ((name: ReportName) => FileRequest[]) => {
  const {t} = useTranslation();
  const language = useLanguage();
  return name =>
    FILE_NAMES[name].map(fileName =>
      createReportRequest(t(`reports.${name}.title`), fileName, {
        ...filter,
        language,
      }),
    );
};
