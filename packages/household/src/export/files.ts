import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { dayOf } from '../calendar';
import type { Family } from '../rows/people';
import { toSheets, type Sheet } from './sheets';
import { takeSnapshot, type RowSource } from './snapshot';

export interface ExportFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** The start of a cell that a spreadsheet would run, also after white space or in full-width form. */
const FORMULA = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

// Every cell is quoted, so a spreadsheet that splits on semicolons cannot start a cell inside someone's text.
const toCsv = (sheet: Sheet) =>
  BYTE_ORDER_MARK + Papa.unparse(sheet, { escapeFormulae: FORMULA, quotes: true });

function fileName(family: Family, now: string, extension: string) {
  const name = family.name.replace(/[\s\p{Cc}/\\:*?"<>|.%#]+/gu, '-').replace(/^-|-$/g, '');
  return `${name || 'family'}-${dayOf(now)}.${extension}`;
}

/** Everything, with its ids and minor units, for programs. */
export function exportJson(source: RowSource, family: Family, now: string): ExportFile {
  const { tables, ...head } = takeSnapshot(source, family);
  const content = { format: 'family-organizer', version: 1, exportedAt: now, ...head, ...tables };
  const text = JSON.stringify(content, (key, value) => (key === 'syncedAt' ? undefined : value), 2);
  return { name: fileName(family, now, 'json'), mimeType: 'application/json', bytes: strToU8(text) };
}

/** One CSV file a table, zipped, for spreadsheets. */
export function exportCsv(source: RowSource, family: Family, now: string): ExportFile {
  const sheets = Object.entries(toSheets(takeSnapshot(source, family)));
  const files = Object.fromEntries(sheets.map(([name, sheet]) => [`${name}.csv`, strToU8(toCsv(sheet))]));
  return { name: fileName(family, now, 'zip'), mimeType: 'application/zip', bytes: zipSync(files) };
}
