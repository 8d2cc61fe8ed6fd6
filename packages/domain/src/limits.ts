/** Input limits that the forms and the server both enforce. */
export const LIMITS = {
  /** ₹10,00,00,000.00 */
  amountPaise: 10_000_000_000,
  nameLength: 100,
  addressLength: 300,
  noteLength: 500,
  accountNumberLength: 30,
  intervalDays: 365,
  /** Ten years of daily dues. */
  instalmentCount: 3660,
  holidayCount: 1000,
  bulkEntryCount: 200,
  failedItemCount: 1000,
  assignmentCount: 1000,
  banknoteCount: 99_999,
  photoBytes: 2 * 1024 * 1024,
  spreadsheetBytes: 10 * 1024 * 1024,
  spreadsheetRowCount: 20_000,
} as const;
