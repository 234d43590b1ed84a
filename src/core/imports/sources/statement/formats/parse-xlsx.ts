import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { toUnambiguousDecimal } from '../cells/parse-amount-cell';
import { fromSerialNumber } from '../cells/parse-date-cell';
import { StatementError } from '../statement-error';
import { readXml } from './read-xml';
import { appendRow, MAX_COLUMN_COUNT, type TableRow } from './table-row';
import { unzipWorkbook } from './unzip-workbook';

export interface Sheet {
  name: string;
  rows: TableRow[];
}

/** What the cells of every sheet refer to. */
interface CellContext {
  sharedStrings: string[];
  /** By style index. */
  isDateStyle: boolean[];
  /** The days to add to a serial number of the 1904 date system. */
  dayOffset: number;
}

const DAY_OFFSET_OF_1904_SYSTEM = 1462;
const MAX_SERIAL_NUMBER = 100_000;

/** The ids of the built-in date formats, East Asian ones included. */
const DATE_FORMAT_ID_PATTERN = /^(1[4-7]|22|2[7-9]|3[016]|5[0-478])$/;

/** Reads the visible sheets of an XLSX file, the active one first. Dates become `YYYY-MM-DD`. */
export function* parseXlsx(bytes: Uint8Array): SteppedTask<Sheet[]> {
  const parts = yield* unzipWorkbook(bytes);
  if (parts.size === 0) {
    throw new StatementError('archive');
  }
  const getPart = (path: string): string => {
    const xml = parts.get(path);
    if (xml === undefined) {
      throw new StatementError('incomplete');
    }
    return xml;
  };
  const { sheetReferences, dayOffset } = yield* readWorkbook(getPart('xl/workbook.xml'));
  const sheetPaths = yield* readSheetPaths(getPart('xl/_rels/workbook.xml.rels'));
  const context: CellContext = {
    sharedStrings: yield* readSharedStrings(parts.get('xl/sharedstrings.xml') ?? ''),
    isDateStyle: yield* readDateStyles(parts.get('xl/styles.xml') ?? ''),
    dayOffset,
  };
  const sheets: Sheet[] = [];
  for (const { name, relationshipId } of sheetReferences) {
    const path = sheetPaths.get(relationshipId);
    if (path !== undefined) {
      sheets.push({ name, rows: yield* readRows(getPart(path), context) });
      // A second reference to the part is an error, because reading it again would escape the size limit.
      parts.delete(path);
    }
  }
  return sheets;
}

interface SheetReference {
  name: string;
  relationshipId: string;
  isVisible: boolean;
}

function* readWorkbook(xml: string): SteppedTask<{ sheetReferences: SheetReference[]; dayOffset: number }> {
  const references: SheetReference[] = [];
  let activeIndex = 0;
  let dayOffset = 0;
  yield* readXml(xml, {
    onOpen(name, attributes) {
      if (name === 'sheet') {
        const isVisible = (attributes.state ?? 'visible') === 'visible';
        references.push({ name: attributes.name ?? '', relationshipId: attributes['r:id'] ?? '', isVisible });
      } else if (name === 'workbookview') {
        activeIndex = Number(attributes.activeTab ?? 0);
      } else if (name === 'workbookpr' && ['1', 'true'].includes(attributes.date1904 ?? '')) {
        dayOffset = DAY_OFFSET_OF_1904_SYSTEM;
      }
    },
  });
  const activeReferences = references.splice(activeIndex, 1);
  return { sheetReferences: [...activeReferences, ...references].filter(({ isVisible }) => isVisible), dayOffset };
}

/** Returns the path of each worksheet by relationship id. */
function* readSheetPaths(xml: string): SteppedTask<Map<string, string>> {
  const paths = new Map<string, string>();
  yield* readXml(xml, {
    onOpen(_name, { Id: id, Target: target = '' }) {
      const relativePath = /worksheets\/[^/]+$/.exec(target.toLowerCase())?.[0];
      if (id !== undefined && relativePath !== undefined) {
        paths.set(id, `xl/${relativePath}`);
      }
    },
  });
  return paths;
}

function* readSharedStrings(xml: string): SteppedTask<string[]> {
  const strings: string[] = [];
  yield* readXml(xml, {
    onOpen(name) {
      if (name === 'si') {
        strings.push('');
      }
    },
    onText(name, text, path) {
      // An rPh element repeats Japanese text as a pronunciation.
      if (name === 't' && !path.includes('rph')) {
        strings.push((strings.pop() ?? '') + text);
      }
    },
  });
  return strings;
}

function* readDateStyles(xml: string): SteppedTask<boolean[]> {
  const isDateByFormatId = new Map<string, boolean>();
  const isDateStyle: boolean[] = [];
  yield* readXml(xml, {
    onOpen(name, { numFmtId: formatId = '', formatCode = '' }, path) {
      if (name === 'numfmt') {
        // Quoted text, bracketed colors and escaped characters are no date tokens.
        isDateByFormatId.set(formatId, /dd|yy|d\W+m|m\W+d/i.test(formatCode.replace(/"[^"]*"|\[[^[\]]*\]|\\./g, ' ')));
      } else if (name === 'xf' && path.includes('cellxfs')) {
        isDateStyle.push(isDateByFormatId.get(formatId) ?? DATE_FORMAT_ID_PATTERN.test(formatId));
      }
    },
  });
  return isDateStyle;
}

function* readRows(xml: string, context: CellContext): SteppedTask<TableRow[]> {
  const rows: TableRow[] = [];
  let row: TableRow = { number: 0, cells: [] };
  let cellAttributes: Record<string, string> = {};
  let value = '';
  const unclosedNames = yield* readXml(xml, {
    onOpen(name, attributes) {
      if (name === 'row') {
        row = { number: Number(attributes.r) || row.number + 1, cells: [] };
      } else if (name === 'c') {
        cellAttributes = attributes;
        value = '';
      }
    },
    onText(name, text) {
      if (name === 'v' || name === 't') {
        value += text;
      }
    },
    onClose(name) {
      if (name === 'row') {
        appendRow(rows, { ...row, cells: Array.from(row.cells, (cell = '') => cell) });
      } else if (name === 'c') {
        const columnIndex = findColumnIndex(cellAttributes.r ?? '') ?? row.cells.length;
        if (columnIndex < MAX_COLUMN_COUNT) {
          row.cells[columnIndex] = value && formatCell(value, cellAttributes, context).trim();
        }
      }
    },
  });
  if (unclosedNames.length > 0) {
    throw new StatementError('incomplete');
  }
  return rows;
}

/** Returns 27 for the `reference` "AB5". */
function findColumnIndex(reference: string): number | null {
  const letters = /^[A-Z]+/.exec(reference)?.[0];
  const toNumber = (number: number, letter: string): number =>
    number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  return letters === undefined ? null : [...letters].reduce(toNumber, 0) - 1;
}

function formatCell(
  value: string,
  { t: type = 'n', s: style = '0' }: Record<string, string>,
  context: CellContext,
): string {
  const number = Number(value);
  if (type === 's') {
    return context.sharedStrings[number] ?? '';
  }
  if (type !== 'n' || !Number.isFinite(number)) {
    return value;
  }
  if (context.isDateStyle[Number(style)] && number >= 1 && number < MAX_SERIAL_NUMBER) {
    return fromSerialNumber(number + context.dayOffset);
  }
  // A spreadsheet keeps 15 digits. Further ones are binary rounding errors.
  return toUnambiguousDecimal(String(Number(number.toPrecision(15))));
}
