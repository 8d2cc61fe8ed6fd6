import {readFileSync} from 'node:fs';
import {buildCsv} from './spreadsheets';

const LOAN_CELLS = {
  Line: 'Market',
  'Account number': '',
  Name: 'Arul Fruits',
  Phone: '9000000201',
  Schedule: 'daily',
  'Start date': '05/12/2026',
  Principal: '5000',
  'Total payable': '6000',
  Instalment: '60',
  Paid: '1000',
};

export function readSampleFile(fileName) {
  return readFileSync(new URL(`../imports/files/${fileName}`, import.meta.url));
}

/** Returns a header and a row for each of `overrides`. An undefined cell in the first removes its column. */
export function buildLoanRows(overrides = [{}]) {
  const loans = overrides.map(cells => ({...LOAN_CELLS, ...cells}));
  const headers = Object.keys(loans[0]).filter(
    header => loans[0][header] !== undefined,
  );
  return [headers, ...loans.map(loan => headers.map(header => loan[header]))];
}

export function buildLoanCsv(...overrides) {
  return buildCsv(buildLoanRows(overrides));
}
