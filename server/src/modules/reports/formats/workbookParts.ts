// The fixed parts of an .xlsx file, as ECMA-376 defines them.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

export const CONTENT_TYPE_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
export const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

/** Number formats below 164 are built in: 3 is `#,##0`, 4 is `#,##0.00`, 20 is `h:mm` and 49 is text. */
const CELL_STYLES = {
  // The first style is that of every empty cell.
  general: '<xf numFmtId="0" fontId="0"/>',
  text: '<xf numFmtId="49" fontId="0" applyNumberFormat="1"/>',
  count: '<xf numFmtId="3" fontId="0" applyNumberFormat="1"/>',
  amount: '<xf numFmtId="4" fontId="0" applyNumberFormat="1"/>',
  date: '<xf numFmtId="164" fontId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf>',
  time: '<xf numFmtId="20" fontId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf>',
  boldText: '<xf numFmtId="0" fontId="1" applyFont="1"/>',
  boldCount:
    '<xf numFmtId="3" fontId="1" applyNumberFormat="1" applyFont="1"/>',
  boldAmount:
    '<xf numFmtId="4" fontId="1" applyNumberFormat="1" applyFont="1"/>',
  title:
    '<xf numFmtId="0" fontId="1" fillId="2" applyFont="1" applyFill="1" applyAlignment="1"><alignment vertical="center" wrapText="1"/></xf>',
};

export type CellStyle = keyof typeof CELL_STYLES;

/** A cell names its style by an index into this list. */
export const CELL_STYLE_NAMES = Object.keys(CELL_STYLES);

const STYLES_XML = [
  `<styleSheet xmlns="${MAIN_NAMESPACE}">`,
  '<numFmts count="1"><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/></numFmts>',
  '<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>',
  '<font><b/><sz val="11"/><name val="Calibri"/></font></fonts>',
  '<fills count="3"><fill><patternFill patternType="none"/></fill>',
  '<fill><patternFill patternType="gray125"/></fill>',
  '<fill><patternFill patternType="solid"><fgColor rgb="FFFFE9D4"/></patternFill></fill></fills>',
  '<borders count="1"><border/></borders>',
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
  `<cellXfs count="${CELL_STYLE_NAMES.length}">${Object.values(CELL_STYLES).join('')}</cellXfs>`,
  '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
  '</styleSheet>',
].join('');

/** Also removes the characters that XML cannot hold, which would make the whole file unreadable. */
export function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\uFFFD]/g, '')
    .replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

export function getSheetPath(sheetIndex: number): string {
  return `worksheets/sheet${sheetIndex + 1}.xml`;
}

function renderRelationships(targets: [type: string, path: string][]): string {
  const elements = targets.map(
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Returns the XML of every part but the worksheets, by its path in the archive. */
export function renderWorkbookParts(
  sheetNames: string[],
): Record<string, string> {
  const parts = sheetNames.map((_name, index): [string, string] => [
    'worksheet',
    getSheetPath(index),
  ]);
  parts.push(['styles', 'styles.xml']);
  const overrides = [['sheet.main', 'workbook.xml'], ...parts].map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': [
      `<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
      '<Default Extension="xml" ContentType="application/xml"/>',
      ...overrides,
      '</Types>',
    ].join(''),
    '_rels/.rels': renderRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': renderRelationships(parts),
    'xl/styles.xml': STYLES_XML,
  };
}
