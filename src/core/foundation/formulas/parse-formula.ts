import { MAX_SOURCE_LENGTH } from '../patterns/step-limit';
import { FormulaError, throwUnsupported } from './formula-error';

/** The deepest nesting of parentheses, calls, lists and signs. */
export const MAX_NESTING_DEPTH = 64;

/** From the lowest precedence to the highest. All associate to the left, and a sign binds tighter than `^`. */
const OPERATOR_LEVELS = [['=', '<>', '<', '<=', '>', '>='], ['&'], ['+', '-'], ['*', '/'], ['^']] as const;

export type BinaryOperator = (typeof OPERATOR_LEVELS)[number][number];

export type FormulaNode =
  | { kind: 'literal'; value: number | string | null }
  | { kind: 'variable'; name: string }
  | { kind: 'call'; name: string; args: FormulaNode[] }
  | { kind: 'list'; items: FormulaNode[] }
  | { kind: 'negation' | 'percentage'; operand: FormulaNode }
  // A chain is flat, so that a long sum does not deepen the call stack.
  | { kind: 'chain'; first: FormulaNode; operations: { operator: BinaryOperator; operand: FormulaNode }[] };

export interface ParsedFormula {
  root: FormulaNode;
  /** In upper case. */
  functionNames: ReadonlySet<string>;
}

/** A number, a quoted text, a name with its opening parenthesis if it is a call, or any other symbol. */
const TOKEN_PATTERN = /(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?|"(?:[^"\\]|\\.)*"|[A-Za-z_][\w.]*\(?|<>|<=|>=|\S/g;
const CELL_REFERENCE_PATTERN = /^[A-Z]+\d+$/i;

function throwSyntaxError(): never {
  throw new FormulaError({ code: 'invalidSyntax' });
}

/** Parses `source`, which starts with `=`. Throws `FormulaError` when it is invalid or exceeds a limit. */
export function parseFormula(source: string): ParsedFormula {
  if (source.length > MAX_SOURCE_LENGTH) {
    throw new FormulaError({ code: 'tooComplex' });
  }
  const tokens = source.startsWith('=') ? (source.slice(1).match(TOKEN_PATTERN) ?? []) : [];
  const functionNames = new Set<string>();
  let tokenIndex = 0;

  function acceptToken(token: string): boolean {
    const isNext = tokens[tokenIndex] === token;
    tokenIndex += isNext ? 1 : 0;
    return isNext;
  }

  function expectToken(token: string): void {
    if (!acceptToken(token)) {
      throwSyntaxError();
    }
  }

  function parseExpression(depth: number, level = 0): FormulaNode {
    const operators: readonly BinaryOperator[] | undefined = OPERATOR_LEVELS[level];
    if (operators === undefined) {
      return parseSignedOperand(depth);
    }
    const first = parseExpression(depth, level + 1);
    const operations = [];
    for (let operator = operators.find(acceptToken); operator; operator = operators.find(acceptToken)) {
      operations.push({ operator, operand: parseExpression(depth, level + 1) });
    }
    return operations.length === 0 ? first : { kind: 'chain', first, operations };
  }

  function parseSignedOperand(depth: number): FormulaNode {
    if (depth > MAX_NESTING_DEPTH) {
      throw new FormulaError({ code: 'tooComplex' });
    }
    if (acceptToken('-')) {
      return { kind: 'negation', operand: parseSignedOperand(depth + 1) };
    }
    if (acceptToken('+')) {
      return parseSignedOperand(depth + 1);
    }
    const operand = parseOperand(depth);
    return acceptToken('%') ? { kind: 'percentage', operand } : operand;
  }

  function parseOperand(depth: number): FormulaNode {
    const token = tokens[tokenIndex] ?? throwSyntaxError();
    tokenIndex += 1;
    if (token === '(') {
      const expression = parseExpression(depth + 1);
      expectToken(')');
      return expression;
    }
    if (token === '{') {
      return { kind: 'list', items: parseListItems(depth + 1) };
    }
    if (/^\.?\d/.test(token)) {
      return { kind: 'literal', value: Number(token) };
    }
    if (token.length > 1 && token.startsWith('"')) {
      // As in Actual, a backslash stays in the text, also before a quote.
      return { kind: 'literal', value: token.slice(1, -1) };
    }
    if (token.endsWith('(')) {
      const name = token.slice(0, -1).toUpperCase();
      functionNames.add(name);
      return { kind: 'call', name, args: parseArguments(depth + 1) };
    }
    if (CELL_REFERENCE_PATTERN.test(token)) {
      throwUnsupported(token);
    }
    return /^\w/.test(token) ? { kind: 'variable', name: token.toLowerCase() } : throwSyntaxError();
  }

  function parseArguments(depth: number): FormulaNode[] {
    if (acceptToken(')')) {
      return [];
    }
    const args: FormulaNode[] = [];
    do {
      const isOmitted = tokens[tokenIndex] === ',' || tokens[tokenIndex] === ')';
      args.push(isOmitted ? { kind: 'literal', value: null } : parseExpression(depth));
    } while (acceptToken(','));
    expectToken(')');
    return args;
  }

  function parseListItems(depth: number): FormulaNode[] {
    const items: FormulaNode[] = [];
    do {
      items.push(parseExpression(depth));
    } while (acceptToken(',') || acceptToken(';'));
    expectToken('}');
    return items;
  }

  const root = parseExpression(0);
  return tokenIndex === tokens.length ? { root, functionNames } : throwSyntaxError();
}
