import { strToU8, zipSync } from 'fflate';

/** Each of `rows` is `date,payee,amount`. */
export const createCsv = (...rows) => ['Date,Description,Amount', ...rows].join('\n');

function createOfxTransaction({
  date = '20270110',
  amount = '-4.50',
  id = 'F1',
  name = 'Corner Shop',
  extra = '',
} = {}) {
  return `<STMTTRN>\n<DTPOSTED>${date}120000[-5:EST]\n<TRNAMT>${amount}\n<FITID>${id}\n<NAME>${name}\n${extra}</STMTTRN>\n`;
}

/** Each of `transactions` overrides the defaults of `createOfxTransaction`. */
function createOfxStatement({ account = '1001', currency = 'USD', balance = '95.50', transactions = [{}] } = {}) {
  return `<STMTRS><CURDEF>${currency}<BANKACCTFROM><ACCTID>${account}</BANKACCTFROM>
<BANKTRANLIST>${transactions.map(createOfxTransaction).join('')}</BANKTRANLIST>
<LEDGERBAL><BALAMT>${balance}</LEDGERBAL><AVAILBAL><BALAMT>1.00</AVAILBAL></STMTRS>`;
}

/** Each of `statements` overrides the defaults of `createOfxStatement`. */
export function createOfx(...statements) {
  return `OFXHEADER:100\nDATA:OFXSGML\n\n<OFX>${statements.map(createOfxStatement).join('')}</OFX>`;
}

export function createCamt(...entries) {
  return `<?xml version="1.0"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"><BkToCstmrStmt><Stmt>
<Acct><Id><IBAN>DE00123</IBAN></Id></Acct>
<Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">20.00</Amt><CdtDbtInd>DBIT</CdtDbtInd></Bal>
${entries.join('\n')}
</Stmt></BkToCstmrStmt></Document>`;
}

/** Each of `details` is the content of a TxDtls element. */
export function createCamtEntry({ amount = '4.50', indicator = 'DBIT', details = [] } = {}) {
  return `<Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>${indicator}</CdtDbtInd><Sts><Cd>BOOK</Cd></Sts>
<BookgDt><DtTm>2027-01-10T23:30:00+01:00</DtTm></BookgDt><AcctSvcrRef>R1</AcctSvcrRef>
<NtryDtls>${details.map((detail) => `<TxDtls>${detail}</TxDtls>`).join('')}</NtryDtls></Ntry>`;
}

/** A cell is a string, a number, null, or `{ serial }` for a number with a date format. */
export function createXlsx(sheets, workbookProperties = '') {
  const strings = [];
  const formatCell = (cell, index) => {
    const reference = `r="${'ABCDEFGH'[index]}1"`;
    if (typeof cell === 'string') {
      return `<c ${reference} t="s"><v>${strings.push(cell) - 1}</v></c>`;
    }
    return cell === null ? '' : `<c ${reference} s="${cell.serial ? 1 : 0}"><v>${cell.serial ?? cell}</v></c>`;
  };
  const formatSheet = (rows) =>
    `<worksheet><sheetData>${rows.map((row) => `<row>${row.map(formatCell).join('')}</row>`).join('')}</sheetData></worksheet>`;
  const names = Object.keys(sheets);
  const parts = {
    ...Object.fromEntries(names.map((name) => [`xl/worksheets/${name}.xml`, formatSheet(sheets[name])])),
    'xl/workbook.xml': `<workbook>${workbookProperties}<sheets>${names.map((name) => `<sheet name="${name}" r:id="${name}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((name) => `<Relationship Id="${name}" Target="worksheets/${name}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/sharedStrings.xml': `<sst>${strings.map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}

export const toBytes = (content) => (typeof content === 'string' ? strToU8(content) : content);
