import {posix} from 'node:path';
import {isDateFormat} from 'numfmt';
import {ApiError} from '../errors';
import {createWorksheetReader} from './readWorksheet';
import {assertSizeLimit, type Sheet} from './sheet';
import {
  openWorkbookArchive,
  type WorkbookArchive,
  type XmlElement,
} from './workbookArchive';

const MAX_SHEET_COUNT = 500;
/** The date formats that a workbook uses without declaring them. */
const BUILT_IN_DATE_FORMAT_IDS = ['14', '15', '16', '17', '22'];
/** Excel's own limit. */
const MAX_FORMAT_LENGTH = 255;

type WorkbookIndex = {
  sheets: {name: string; path: string; isHidden: boolean}[];
  /** Keyed by the last segment of the relationship type, such as `styles`. */
  pathsByType: Map<string, string>;
  isDate1904: boolean;
};

async function readIndex(archive: WorkbookArchive): Promise<WorkbookIndex> {
  const index: WorkbookIndex = {
    sheets: [],
    pathsByType: new Map(),
    isDate1904: false,
  };
  const pathsById = new Map<string | undefined, string>();
  await archive.parsePart('xl/_rels/workbook.xml.rels', {
    'Relationships/Relationship': ({attributes}) => {
      const {Id: id, Type: type = '', Target: target = ''} = attributes;
      const path = posix.resolve('/xl', target).slice(1);
      pathsById.set(id, path);
      index.pathsByType.set(posix.basename(type), path);
    },
  });
  await archive.parsePart('xl/workbook.xml', {
    'workbook/workbookPr': ({attributes: {date1904}}) => {
      index.isDate1904 = date1904 === '1' || date1904 === 'true';
    },
    'sheets/sheet': ({attributes}) => {
      const {name = '', state = 'visible', 'r:id': id} = attributes;
      const path = pathsById.get(id) ?? '';
      index.sheets.push({name, path, isHidden: state !== 'visible'});
      assertSizeLimit(index.sheets.length, MAX_SHEET_COUNT, 'sheets');
    },
  });
  return index;
}

async function readSharedStrings(
  archive: WorkbookArchive,
  path: string,
): Promise<string[]> {
  const sharedStrings: string[] = [];
  let sharedString = '';
  const appendText = ({text}: XmlElement): void => {
    sharedString += text;
  };
  await archive.parsePart(path, {
    'si/t': appendText,
    'r/t': appendText,
    'sst/si': () => {
      sharedStrings.push(sharedString);
      sharedString = '';
    },
  });
  return sharedStrings;
}

/** A date is stored as a number, and only the format of its style marks it as a date. */
async function readDateStyleIndexes(
  archive: WorkbookArchive,
  path: string,
): Promise<Set<number>> {
  const dateFormatIds = new Set(BUILT_IN_DATE_FORMAT_IDS);
  const dateStyleIndexes = new Set<number>();
  let styleIndex = 0;
  await archive.parsePart(path, {
    'numFmts/numFmt': ({attributes: {numFmtId = '', formatCode = ''}}) => {
      if (isDateFormat(formatCode.slice(0, MAX_FORMAT_LENGTH))) {
        dateFormatIds.add(numFmtId);
      }
    },
    'cellXfs/xf': ({attributes: {numFmtId = '0'}}) => {
      if (dateFormatIds.has(numFmtId)) {
        dateStyleIndexes.add(styleIndex);
      }
      styleIndex += 1;
    },
  });
  return dateStyleIndexes;
}

async function readSheets(archive: WorkbookArchive): Promise<Sheet[]> {
  const index = await readIndex(archive);
  const stringsPath = index.pathsByType.get('sharedStrings');
  const stylesPath = index.pathsByType.get('styles');
  const readWorksheet = createWorksheetReader(archive, {
    isDate1904: index.isDate1904,
    sharedStrings: stringsPath
      ? await readSharedStrings(archive, stringsPath)
      : [],
    dateStyleIndexes: stylesPath
      ? await readDateStyleIndexes(archive, stylesPath)
      : new Set(),
  });
  const sheets: Sheet[] = [];
  for (const {name, path, isHidden} of index.sheets) {
    sheets.push(
      isHidden
        ? {name, isHidden, rows: []}
        : {name, ...(await readWorksheet(path))},
    );
  }
  return sheets;
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    return await readSheets(await openWorkbookArchive(content));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'spreadsheet_unreadable',
          `file is not a valid .xlsx workbook. ${String(error)}`,
        );
  }
}
