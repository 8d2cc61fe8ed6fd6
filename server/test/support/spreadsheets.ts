import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

export function buildCsv(rows, options) {
  return Buffer.from(Papa.unparse(rows, options));
}

export function parseCsv(content) {
  return Papa.parse(content.toString().trim()).data;
}

/** Converts a text as Excel does when it is typed: to a number cell, a date cell or no cell. */
function toCell(value) {
  if (/^\d{4}-\d\d-\d\d$/.test(value)) {
    return {value: new Date(value), format: 'dd/mm/yyyy'};
  }
  if (/^\+?\d+(\.\d+)?(E\+\d+)?$/.test(value)) {
    return Number(value);
  }
  return value || null;
}

export function buildWorkbook(rowsBySheetName) {
  return writeExcelFile(
    Object.entries(rowsBySheetName).map(([sheet, rows]) => ({
      sheet,
      data: rows.map(row => row.map(toCell)),
    })),
  ).toBuffer();
}

/** Returns `workbook` with the XML at `path` replaced by the result of `editXml`. */
export function editPartXml(workbook, path, editXml) {
  const parts = unzipSync(workbook);
  parts[path] = strToU8(editXml(strFromU8(parts[path])));
  return Buffer.from(zipSync(parts, {level: 1}));
}

export function editSheetXml(workbook, editXml) {
  return editPartXml(workbook, 'xl/worksheets/sheet1.xml', editXml);
}

/** Merges `ranges`, such as `A2:A4`, in the first sheet. */
export function mergeCells(workbook, ranges) {
  const rangesXml = ranges.map(range => `<mergeCell ref="${range}"/>`).join('');
  return editSheetXml(workbook, xml =>
    xml.replace('</sheetData>', `$&<mergeCells>${rangesXml}</mergeCells>`),
  );
}

export function hideSheet(workbook, sheetName, state = 'hidden') {
  return editPartXml(workbook, 'xl/workbook.xml', xml =>
    xml.replace(`name="${sheetName}"`, `$& state="${state}"`),
  );
}

export function uploadFile(client, path, content, fileName = 'book.csv') {
  return client.post(path).attach('file', Buffer.from(content), fileName);
}
