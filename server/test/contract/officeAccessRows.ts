import {REPORT_FILE_NAMES} from '../../src/modules/reports/files/reportFiles';
import {getBody} from '../support/responses';
import {TODAY} from '../support/testServer';
import {ACTIVE_STAFF, hideFromOutsider, MANAGERS, OWNER} from './accessLevels';

const LOAN_BOOK_FILE = {
  name: 'loans.csv',
  content: Buffer.from(
    'Line,Name,Schedule,Start date,Principal,Total payable,Instalment,Paid\nNorth,Selvi,daily,2026-12-05,10000,12000,120,3600',
  ),
};
const STATEMENT_FILE = {
  name: 'statement.csv',
  content: Buffer.from(
    `Date,Narration,Debit,Credit\n${TODAY},UPI/401234567890/Selvi,,500.00`,
  ),
};

function uploadFile(client, url, {content, name}) {
  return getBody(client.post(url).attach('file', content, name));
}

async function createImportRequest({owner}) {
  const {id} = await uploadFile(owner, '/imports', LOAN_BOOK_FILE);
  return {id, body: {}};
}

async function createReconciliationRequest({owner}) {
  const {id} = await uploadFile(owner, '/reconciliations', STATEMENT_FILE);
  return {id, query: {status: 'matched'}};
}

async function createReportRequest({addEntry}) {
  await addEntry();
  return {id: REPORT_FILE_NAMES[0], query: {from: TODAY, to: TODAY}};
}

function createStatementRequest({customer}) {
  return {id: 'pdf', query: {customerId: customer.id}};
}

/** The rows of `ACCESS_ROWS` for review, imports and reports. */
export const OFFICE_ACCESS_ROWS = {
  'GET /activity': [OWNER],
  'GET /dashboard': [MANAGERS],
  'GET /closes': [MANAGERS, () => ({query: {status: 'open'}})],
  'GET /closes/{id}': [
    hideFromOutsider(MANAGERS),
    ({getSession}) => getSession(),
  ],
  'GET /flagged-entries': [
    MANAGERS,
    ({addEntry}) => addEntry({isMockLocation: true}),
  ],
  'PUT /entries/{id}/check': [
    hideFromOutsider(MANAGERS),
    ({addEntry}) => addEntry({isMockLocation: true}),
  ],
  'GET /loan-accounts/{id}/history': [
    hideFromOutsider(ACTIVE_STAFF),
    ({loan}) => ({id: loan.id}),
  ],
  'GET /reports/summary': [MANAGERS, createReportRequest],
  'GET /reports/day-book': [MANAGERS, createReportRequest],
  'GET /reports/overdue': [MANAGERS, createReportRequest],
  'GET /reports/files/{fileName}': [MANAGERS, createReportRequest],
  'GET /reports/statement': [
    hideFromOutsider(MANAGERS),
    createStatementRequest,
  ],
  'GET /reports/statement/{format}': [
    hideFromOutsider(MANAGERS),
    createStatementRequest,
  ],
  'GET /reports/export': [OWNER],
  'GET /imports/template': [MANAGERS],
  'POST /imports': [MANAGERS, () => ({file: LOAN_BOOK_FILE})],
  'POST /imports/{id}/columns': [
    hideFromOutsider(MANAGERS),
    createImportRequest,
  ],
  'POST /imports/{id}/commit': [
    hideFromOutsider(MANAGERS),
    createImportRequest,
  ],
  'POST /reconciliations': [OWNER, () => ({file: STATEMENT_FILE})],
  'GET /reconciliations': [OWNER, createReconciliationRequest],
  'GET /reconciliations/{id}': [
    hideFromOutsider(OWNER),
    createReconciliationRequest,
  ],
  'GET /reconciliations/{id}/items': [
    hideFromOutsider(OWNER),
    createReconciliationRequest,
  ],
};
