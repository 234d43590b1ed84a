/** The spreadsheet errors that a calculation can produce, under the names that Actual shows. */
export type FormulaErrorType = 'DIV_BY_ZERO' | 'NA' | 'NAME' | 'NUM' | 'VALUE';

/** Why a formula has no result. Only `error` is known to be Actual's outcome too. */
export type FormulaRejection =
  | { code: 'error'; errorType: FormulaErrorType }
  | { code: 'invalidSyntax' }
  | { code: 'tooComplex' }
  | { code: 'unsupported'; name: string };

export class FormulaError extends Error {
  readonly rejection: FormulaRejection;

  constructor(rejection: FormulaRejection) {
    super(`The formula was rejected with ${JSON.stringify(rejection)}`);
    this.rejection = rejection;
  }
}

/** Ends the calculation with a spreadsheet error, which `IFERROR` can catch. */
export function throwError(errorType: FormulaErrorType): never {
  throw new FormulaError({ code: 'error', errorType });
}

export function assertArgument(isValid: boolean, errorType: FormulaErrorType): asserts isValid {
  if (!isValid) {
    throwError(errorType);
  }
}

/** Ends the calculation because this app cannot reproduce Actual's result of `name`. */
export function throwUnsupported(name: string): never {
  throw new FormulaError({ code: 'unsupported', name });
}
