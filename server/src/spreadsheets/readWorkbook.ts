import {posix} from 'node:path';
import {ApiError} from '../errors';
import {readFormatKinds} from './readFormatKinds';
import {createWorksheetReader} from './readWorksheet';
import {assertSizeLimit, type Sheet} from './sheet';
import {
  openWorkbookArchive,
  type WorkbookArchive,
  type XmlElement,
} from './workbookArchive';

const MAX_SHEET_COUNT = 500;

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

async function readSheets(archive: WorkbookArchive): Promise<Sheet[]> {
  const index = await readIndex(archive);
  const stringsPath = index.pathsByType.get('sharedStrings');
  const stylesPath = index.pathsByType.get('styles');
  const readWorksheet = createWorksheetReader(archive, {
    isDate1904: index.isDate1904,
    sharedStrings: stringsPath
      ? await readSharedStrings(archive, stringsPath)
      : [],
    formatKinds: stylesPath ? await readFormatKinds(archive, stylesPath) : [],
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
