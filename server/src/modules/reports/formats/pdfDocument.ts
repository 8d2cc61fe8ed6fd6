import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type {FileResponse} from '../../../http/defineRoute';
import {FONT_PATHS} from '../../../paths';

export const PDF_CONTENT_TYPE = 'application/pdf';

export const COLORS = {
  brand: '#FF7B00',
  brandTint: '#FFE9D4',
  summary: '#1E293B',
  background: '#F0F2F6',
  border: '#E2E4E9',
  text: '#1A1A1A',
  textSecondary: '#5B6270',
  textInverse: '#FFFFFF',
  link: '#A84700',
  danger: '#B91414',
};

/** In points, on A4. */
export const MARGIN = 40;
export const CONTENT_WIDTH = 515;
const FOOTER_HEIGHT = 56;

export type Pdf = PDFKit.PDFDocument;

export type TextStyle = {size?: number; color?: string; isBold?: boolean};

export type Letterhead = {
  businessName: string;
  title: string;
  period: string;
  footer: string;
  pageLabel: string;
};

export function setFont(pdf: Pdf, {size = 9, isBold}: TextStyle): Pdf {
  return pdf.font(isBold ? 'bold' : 'regular').fontSize(size);
}

export function setTextStyle(pdf: Pdf, style: TextStyle): Pdf {
  return setFont(pdf, style).fillColor(style.color ?? COLORS.text);
}

/**
 * Turns `K.செல்வி` into `K. செல்வி`. pdfkit shapes a word by the script of its first letter, so it
 * would otherwise draw the Tamil vowel signs on the wrong side of their consonants.
 */
export function separateScripts(text: string): string {
  return text.replace(
    /[a-z][^\sa-z\u0B80-\u0BFF]*(?=[\u0B80-\u0BFF])/gi,
    '$& ',
  );
}

/** Starts a new page unless `height` fits on the current one. Returns whether it did. */
export function breakPageIfNeeded(pdf: Pdf, height: number): boolean {
  const isFull = pdf.y + height > pdf.page.height - FOOTER_HEIGHT;
  if (isFull) {
    pdf.addPage();
  }
  return isFull;
}

function drawPageFrame(
  pdf: Pdf,
  {footer, pageLabel}: Letterhead,
  pageNumber: number,
): void {
  const footerTop = pdf.page.height - MARGIN;
  pdf.rect(0, 0, pdf.page.width, 6).fill(COLORS.brand);
  setTextStyle(pdf, {size: 8, color: COLORS.textSecondary})
    .text(footer, MARGIN, footerTop, {width: CONTENT_WIDTH})
    .text(`${pageLabel} ${pageNumber}`, MARGIN, footerTop, {
      width: CONTENT_WIDTH,
      align: 'right',
    });
  pdf.y = MARGIN;
}

function drawLetterhead(
  pdf: Pdf,
  {businessName, title, period}: Letterhead,
): void {
  const nameWidth = 320;
  const rightColumn = {
    width: CONTENT_WIDTH - nameWidth,
    align: 'right',
  } as const;
  const nameBottom = setTextStyle(pdf, {size: 18, isBold: true}).text(
    separateScripts(businessName),
    MARGIN,
    MARGIN,
    {width: nameWidth},
  ).y;
  setTextStyle(pdf, {size: 13, isBold: true, color: COLORS.link}).text(
    title,
    MARGIN + nameWidth,
    MARGIN,
    rightColumn,
  );
  setTextStyle(pdf, {color: COLORS.textSecondary}).text(period, rightColumn);
  pdf.y = Math.max(nameBottom, pdf.y) + 12;
}

export function drawHeading(pdf: Pdf, title: string, details?: string): void {
  setTextStyle(pdf, {size: 12, isBold: true}).text(
    separateScripts(title),
    MARGIN,
    pdf.y,
    {
      width: CONTENT_WIDTH,
    },
  );
  if (details) {
    setTextStyle(pdf, {color: COLORS.textSecondary}).text(
      separateScripts(details),
      {
        width: CONTENT_WIDTH,
      },
    );
  }
  pdf.y += 8;
}

/** Draws a card of labelled amounts side by side. The last one is highlighted. */
export function drawFigures(
  pdf: Pdf,
  figures: [label: string, value: string][],
): void {
  const top = pdf.y;
  const height = 48;
  const padding = 10;
  const width = CONTENT_WIDTH / figures.length;
  pdf
    .roundedRect(MARGIN, top, CONTENT_WIDTH, height, 8)
    .fill(COLORS.background);
  pdf
    .roundedRect(MARGIN + CONTENT_WIDTH - width, top, width, height, 8)
    .fill(COLORS.brandTint);
  figures.forEach(([label, value], index) => {
    const left = MARGIN + index * width + padding;
    setTextStyle(pdf, {size: 8.5, color: COLORS.textSecondary}).text(
      label,
      left,
      top + 8,
      {lineBreak: false},
    );
    setTextStyle(pdf, {size: 13, isBold: true}).text(value, left, top + 22, {
      lineBreak: false,
    });
  });
  pdf.y = top + height + 12;
}

/** Writes an A4 document whose pages have a footer and whose first page has a letterhead. */
export async function writePdf(
  letterhead: Letterhead,
  drawContent: (pdf: Pdf) => Promise<void>,
): Promise<FileResponse> {
  // The bottom margin is 0, because pdfkit would start a new page for a footer drawn inside it.
  const pdf = new PDFDocument({
    size: 'A4',
    margins: {top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0},
    autoFirstPage: false,
    info: {Title: letterhead.title, Author: letterhead.businessName},
  });
  const content = buffer(pdf);
  pdf
    .registerFont('regular', FONT_PATHS.regular)
    .registerFont('bold', FONT_PATHS.bold);
  let pageCount = 0;
  pdf.on('pageAdded', () => {
    pageCount += 1;
    drawPageFrame(pdf, letterhead, pageCount);
  });
  drawLetterhead(pdf.addPage(), letterhead);
  await drawContent(pdf);
  pdf.end();
  return {contentType: PDF_CONTENT_TYPE, content: await content};
}
