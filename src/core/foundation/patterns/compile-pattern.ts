// Metro evaluates each of these libraries at the first use of its export, which few budgets reach.
import { parseRegExpLiteral, type AST } from '@eslint-community/regexpp';
import { RE2JS } from 're2js';
import { countExpandedNodes, estimateBacktrackingSteps } from './estimate-pattern-cost';
import { MAX_SOURCE_LENGTH, type ReserveSteps } from './step-limit';

/** A search whose worst case is below this uses the native engine, and does not load RE2. */
const MAX_PREFERRED_NATIVE_STEP_COUNT = 100_000;

const MAX_RE2_NODE_COUNT = 500;

/** The native engine can take 15 ms to compile one Unicode property, such as `\p{L}`. */
const MAX_PROPERTY_COUNT = 4;

/** RE2 gives these escapes and `[:name:]` another meaning than JavaScript, and is slow to compile `\p`. */
const RE2_ONLY_SYNTAX = /\\[aACpPQz]|\[:\^?\w+:]/;

/** RE2 is written in JavaScript. These are its costs in native steps, for each node of a pattern. */
const RE2_STEPS_PER_CHARACTER = 20;
const RE2_COMPILE_STEPS = 2000;

/** One way to search one text for a pattern. */
interface PatternSearch {
  /** An upper bound of the steps that `test` takes. */
  stepCount: number;
  test(text: string): boolean;
  /** Returns the first match, or every match of a global pattern. It reserves the steps beyond `stepCount`. */
  listMatches(text: string, reserveSteps: ReserveSteps): RegExpMatchArray[];
  /** Like `String.prototype.replace`. It reserves the steps that it takes beyond `stepCount`. */
  replace(text: string, replacement: string, reserveSteps: ReserveSteps): string;
}

/** Returns the search to use on a text of `textLength` characters. The caller checks its `stepCount`. */
export type PlanSearch = (textLength: number) => PatternSearch;

/**
 * Prepares `regExp` for searches of a known cost. The native engine backtracks, which can take exponential time. RE2 takes
 * linear time, but has no lookahead or backreference.
 */
export function compilePattern(regExp: RegExp): PlanSearch {
  const literal = parseLiteral(regExp);
  const searchesByLength = new Map<number, PatternSearch>();
  let planLinearSearch: PlanSearch | null | undefined;

  function chooseSearch(textLength: number): PatternSearch {
    const nativeSearch: PatternSearch = {
      stepCount: literal === null ? Infinity : estimateBacktrackingSteps(literal, textLength),
      test: (text) => regExp.test(text),
      listMatches: (text) =>
        regExp.global ? [...text.matchAll(regExp)] : [regExp.exec(text)].filter((match) => match !== null),
      replace: (text, replacement) => text.replace(regExp, replacement),
    };
    if (literal === null || nativeSearch.stepCount <= MAX_PREFERRED_NATIVE_STEP_COUNT) {
      return nativeSearch;
    }
    if (planLinearSearch === undefined) {
      planLinearSearch = compileLinearPattern(regExp, countExpandedNodes(literal.pattern));
    }
    const linearSearch = planLinearSearch?.(textLength);
    return linearSearch !== undefined && linearSearch.stepCount < nativeSearch.stepCount ? linearSearch : nativeSearch;
  }

  return (textLength) => {
    const search = searchesByLength.get(textLength) ?? chooseSearch(textLength);
    searchesByLength.set(textLength, search);
    return search;
  };
}

/** Returns null when `regExp` is too large to compile, or nested too deeply for the parser. */
function parseLiteral(regExp: RegExp): AST.RegExpLiteral | null {
  const propertyCount = regExp.unicode ? (regExp.source.match(/\\p{/gi) ?? []).length : 0;
  try {
    return regExp.source.length > MAX_SOURCE_LENGTH || propertyCount > MAX_PROPERTY_COUNT
      ? null
      : parseRegExpLiteral(regExp);
  } catch {
    return null;
  }
}

/** Returns null when RE2 does not support the syntax of `regExp`. */
function compileWithRe2(regExp: RegExp): RE2JS | null {
  try {
    return regExp.sticky || RE2_ONLY_SYNTAX.test(regExp.source)
      ? null
      : RE2JS.compile(RE2JS.translateRegExp(regExp), RE2JS.LOOKBEHINDS);
  } catch {
    return null;
  }
}

function compileLinearPattern(regExp: RegExp, nodeCount: number): PlanSearch | null {
  const pattern = nodeCount <= MAX_RE2_NODE_COUNT ? compileWithRe2(regExp) : null;
  if (pattern === null) {
    return null;
  }
  const countSteps = (textLength: number): number => nodeCount * textLength * RE2_STEPS_PER_CHARACTER;

  const listMatches: PatternSearch['listMatches'] = (text, reserveSteps) => {
    const matches: RegExpMatchArray[] = [];
    for (const match of pattern.matchAll(text)) {
      matches.push(match);
      if (!regExp.global) {
        break;
      }
      // The search after each match can read the whole remaining text.
      reserveSteps(countSteps(text.length - (match.index ?? 0)));
    }
    return matches;
  };

  return (textLength) => ({
    stepCount: nodeCount * RE2_COMPILE_STEPS + countSteps(textLength),
    test: (text) => pattern.test(text),
    listMatches,
    replace(text, replacement, reserveSteps) {
      if (!regExp.global) {
        return pattern.matcher(text).replaceFirst(replacement);
      }
      // Listing the matches reserves the steps of the replacement's searches.
      listMatches(text, reserveSteps);
      return pattern.matcher(text).replaceAll(replacement);
    },
  });
}
