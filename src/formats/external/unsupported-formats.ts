import { ImportError } from './import-error';

const SIGNATURE_BYTE_COUNT = 16;
const SAVE_AS_CSV = 'Open it in Excel, Numbers or Google Sheets, save it as CSV, and import that.';
const EXPORT_FROM_APP = 'Export BeerXML or JSON from your brewing app, or CSV from a spreadsheet.';

/** Each pattern matches the hexadecimal form of the first bytes. */
const BINARY_FORMATS = [
  // ZIP holds .xlsx, .ods and .numbers; OLE holds .xls.
  {
    pattern: /^(504b0304|d0cf11e0)/,
    heading: 'This is a workbook or a ZIP file',
    advice: SAVE_AS_CSV,
  },
  { pattern: /^25504446/, heading: 'This is a PDF', advice: EXPORT_FROM_APP },
  // PNG, JPEG, GIF, WebP, HEIC.
  {
    pattern: /^(89504e47|ffd8ff|47494638|52494646.{8}57454250|.{8}66747970)/,
    heading: 'This is a picture',
    advice: EXPORT_FROM_APP,
  },
];

/** Throws an `ImportError` that says what to export instead. */
export function assertNotBinaryFormat(bytes: Uint8Array): void {
  const signature = Array.from(bytes.subarray(0, SIGNATURE_BYTE_COUNT), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const format = BINARY_FORMATS.find(({ pattern }) => pattern.test(signature));
  if (format) throw new ImportError(format.advice, format.heading);
}

/** Throws an `ImportError` for the XML formats that are mistaken for BeerXML. */
export function assertNotOtherXmlFormat(text: string): void {
  if (/<(F_R_NAME|_MOD_)>/.test(text)) {
    throw new ImportError(
      'In BeerSmith, select your recipes, choose File → Export Selected, save them as BeerXML (.xml), and import that.',
      'This is a BeerSmith file',
    );
  }
  if (text.includes('urn:schemas-microsoft-com:office:spreadsheet')) {
    throw new ImportError(SAVE_AS_CSV, 'This is a workbook');
  }
}
