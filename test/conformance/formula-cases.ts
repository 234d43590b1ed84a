/** Returns a formula whose text has the value of each expression, or "error". */
function joinExpressions(...expressions) {
  return `=${expressions.map((expression) => `IFERROR(${expression}, "error")`).join(' & "|" & ')}`;
}

const TEXT_CASES = [
  ['-2^2', '2^3^2', '1+2*3', '50%*10', '0.3-0.1-0.2', '1/3', '1/0', '10^400', '"5"+1', '"abc"+1', '""+1', '"$5"+"5%"'],
  ['0.1+0.2=0.3', '"é"="E"', '"1"=1', '1<"a"', '"a"<TRUE()', '"a"<"B"', '1&2=12', '2<>2', '2>=2'],
  ['date', 'notes', 'imported_payee', 'payee_name', 'account_name', 'category_name', 'cleared', 'NOTES', 'missing'],
  ['SUM(1,"2",TRUE())', 'SUM({1,2;3,4})', 'AVERAGE(1,2,4)', 'MAX(1,5)', 'MIN(-1,5)', 'MEDIAN(1,2,9,4)', 'PRODUCT(2,3)'],
  ['ROUND(1.005,2)', 'ROUND(-2.5)', 'ROUND(1250,-2)', 'ROUNDUP(1.1,2)', 'ROUNDDOWN(4.35,2)', 'TRUNC(-1.55,1)'],
  ['INT(-2.5)', 'CEILING(12.3,5)', 'CEILING(-1.5,-1)', 'FLOOR(-1.5,1)', 'FLOOR(1.5)', 'MOD(7,3)'],
  ['ABS(-3)', 'SIGN(-3)', 'SQRT(16)', 'SQRT(-1)', 'POWER(2,10)', 'LN(EXP(2))', 'LOG(8,2)', 'LOG10(100)', 'COS(0)'],
  ['PMT(0.05/12,360,200000)', 'FV(0.05,10,-100)', 'PV(0.05,10,-100,0,1)', 'NPER(0.01,-100,1000)', 'NPV(0.1,50,70)'].map(
    (call) => `FIXED(${call},6)`,
  ),
  ['IPMT(0.01,3,12,900)', 'PPMT(0.01,3,12,900)', 'CUMIPMT(0.01,12,900,2,5,0)', 'CUMPRINC(0.01,12,900,1,5,1)'].map(
    (call) => `FIXED(${call},6)`,
  ),
  ['RATE(48,-200,8000)', 'MIRR({-100,50,70},0.1,0.2)', 'FVSCHEDULE(100,{0.1,0.2})'].map((call) => `FIXED(${call},6)`),
  [
    'IF(1>2,"x")',
    'IF("x",1,2)',
    'IF(TRUE,1,2)',
    'IFS(0,1,1,2)',
    'SWITCH("A","a",2)',
    'SWITCH(3,1,2,9)',
    'CHOOSE(2,7,8)',
  ],
  ['AND(1,0)', 'OR("",1)', 'XOR(1,1,1)', 'NOT(0)', 'IFNA(IFS(0,1),5)', 'IFNA(1/0,5)', 'ISERROR(1/0)', 'ISNA(1/0)'],
  ['ISBLANK("")', 'ISNUMBER(date)', 'ISTEXT(1/0)', 'ISLOGICAL(cleared)', 'ISEVEN(2.5)', 'ISODD(3)', 'N("a")', 'T(1)'],
  ['CONCATENATE("a",1)', 'UPPER("é")', 'LOWER("É")', `PROPER("o'neil 3rd éa")`, 'TRIM(" a  b ")', 'LEN(notes)'],
  ['LEFT(notes,3)', 'RIGHT(notes,0)', 'RIGHT(notes,99)', 'MID(notes,5,2)', 'MID(notes,0,1)', 'SPLIT(notes,1)'],
  ['SUBSTITUTE(notes,"#","+")', 'SUBSTITUTE(notes,"#","+",2)', 'REPLACE(notes,1,3,"x")', 'REPT("ab",2)'],
  ['FIND("#",notes,9)', 'FIND("no",notes)', 'SEARCH("no",notes)', 'EXACT("a","A")', 'CHAR(65)', 'CODE("a")'],
  ['TEXT(-12.5,"$0.00")', 'TEXT(1234.5,"#,##0.00")', 'TEXT(2.5,"000.0#")', 'TEXT(date,"d/m/yy")', 'FIXED(1234.567,1)'],
  ['FORMATNUMBER(-1234.5)', 'FORMATNUMBER(1234.5,1,".",",")', 'FORMATCURRENCY(-1234.5)', 'INTEGER_TO_AMOUNT(12345)'],
  ['DATE(2027,14,35)', 'DATEVALUE("15/01/2027")', 'YEAR(date)', 'MONTH("2027-03-15")', 'DAY(date)', '"2027-02-30"+0'],
  ['WEEKDAY(date)', 'WEEKDAY(date,2)', 'WEEKNUM(date)', 'WEEKNUM(date,2)', 'ISOWEEKNUM(date)', 'EDATE(date,1)'],
  ['EOMONTH(date,-2)', 'DAYS(date,"2026-12-01")', 'DATEDIF("2025-02-28",date,"M")', 'NETWORKDAYS("2027-01-01",date)'],
];

/**
 * Pairs of a field and a formula. None reads or sets an amount, because release 26.10 of the official engine has amounts
 * in hundredths there.
 */
export const FORMULAS = [
  ...TEXT_CASES.map((expressions) => ['notes', joinExpressions(...expressions)]),
  ['notes', '=1/0'],
  ['date', '=TEXT(date + 2, "YYYY-MM-DD")'],
  ['cleared', '=LEN(notes) > 3'],
  ['category', '="a"'],
];
