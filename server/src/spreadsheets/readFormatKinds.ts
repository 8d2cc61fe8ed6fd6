import {getFormatDateInfo, isPercentFormat} from 'numfmt';
import type {WorkbookArchive} from './workbookArchive';

/** A `month` format shows a date without its day. */
export type FormatKind = 'number' | 'percent' | 'date' | 'month';

/** The formats that a workbook uses by id, without declaring them. */
const BUILT_IN_FORMAT_KINDS: Record<string, FormatKind> = {
  9: 'percent',
  10: 'percent',
  14: 'date',
  15: 'date',
  16: 'date',
  17: 'month',
  22: 'date',
};
/** Excel's own limit. */
const MAX_FORMAT_LENGTH = 255;

function getFormatKind(formatCode: string): FormatKind {
  const {day: hasDay, month: hasMonth} = getFormatDateInfo(formatCode);
  if (hasDay || hasMonth) {
    return hasDay ? 'date' : 'month';
  }
  return isPercentFormat(formatCode) ? 'percent' : 'number';
}

/** Returns the kind of each cell style. A date is stored as a number, and only its format marks it. */
export async function readFormatKinds(
  archive: WorkbookArchive,
  path: string,
): Promise<FormatKind[]> {
  const kindsByFormatId = new Map(Object.entries(BUILT_IN_FORMAT_KINDS));
  const kinds: FormatKind[] = [];
  await archive.parsePart(path, {
    'numFmts/numFmt': ({attributes: {numFmtId = '', formatCode = ''}}) => {
      kindsByFormatId.set(
        numFmtId,
        getFormatKind(formatCode.slice(0, MAX_FORMAT_LENGTH)),
      );
    },
    'cellXfs/xf': ({attributes: {numFmtId = '0'}}) => {
      kinds.push(kindsByFormatId.get(numFmtId) ?? 'number');
    },
  });
  return kinds;
}
