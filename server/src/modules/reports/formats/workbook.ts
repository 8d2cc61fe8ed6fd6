import {Zip, ZipDeflate} from 'fflate';
import type {FileResponse} from '../../../http/defineRoute';
import {iterateInTimeSlices} from '../timeSlicing';
import type {Sheet} from './sheet';
import {
  CONTENT_TYPE_PREFIX,
  getSheetPath,
  renderWorkbookParts,
  XML_DECLARATION,
} from './workbookParts';
import {renderWorksheet} from './worksheet';

export const WORKBOOK_CONTENT_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

const BATCH_LENGTH = 32 * 1024;

async function addXmlPart(
  archive: Zip,
  path: string,
  fragments: Iterable<string> | AsyncIterable<string>,
): Promise<void> {
  const part = new ZipDeflate(path, {level: 3});
  archive.add(part);
  let batch = XML_DECLARATION;
  for await (const fragment of iterateInTimeSlices(fragments)) {
    batch += fragment;
    if (batch.length > BATCH_LENGTH) {
      part.push(Buffer.from(batch));
      batch = '';
    }
  }
  part.push(Buffer.from(batch), true);
}

/**
 * Writes an .xlsx file and holds only its compressed bytes in memory. write-excel-file cannot do
 * this: it builds every cell at once and blocks the server meanwhile.
 */
export async function writeWorkbook(sheets: Sheet[]): Promise<FileResponse> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const [path, xml] of Object.entries(
    renderWorkbookParts(sheets.map(({name}) => name)),
  )) {
    await addXmlPart(archive, path, [xml]);
  }
  for (const [index, sheet] of sheets.entries()) {
    await addXmlPart(
      archive,
      `xl/${getSheetPath(index)}`,
      renderWorksheet(sheet),
    );
  }
  archive.end();
  return {contentType: WORKBOOK_CONTENT_TYPE, content: Buffer.concat(chunks)};
}
