import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { globSync, readFileSync } from 'node:fs';
import { WIDGET_NAMES } from '../../src/core/integrations/widgets/widget-content';

registerDynamicLanguage({ kotlin, swift });

const NATIVE_PATHS = globSync('{modules,app-intents}/**/*.{swift,kt}', { exclude: ['**/build/**'] });

const readText = (filePath) => readFileSync(filePath, 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);
const listUniqueMatches = (text, pattern) => [...new Set(listMatches(text, pattern))].sort();

const nativeSource = NATIVE_PATHS.map(readText).join('\n');
const platformSource = globSync('src/platform/**/*.{ts,tsx}', { exclude: ['**/*.test.*'] })
  .map(readText)
  .join('\n');

/** The parser recovers from a missing token by inserting a node of zero width, without an ERROR node. */
function listErrorLines(node) {
  const { start, end } = node.range();
  const isError = node.kind() === 'ERROR' || start.index === end.index;
  return isError ? [start.line + 1] : node.children().flatMap(listErrorLines);
}

/** The Swift grammar rejects two valid constructs: `switch try`, and a qualified type argument of a macro. */
const simplifySource = (source) => source.replaceAll('switch try await', 'switch').replace(/(#\w+)<[\w.]+>/g, '$1');

const findSyntaxErrors = (language, source) => listErrorLines(parse(language, simplifySource(source)).root());

describe('the syntax check', () => {
  it.each(NATIVE_PATHS)('accepts %s', (filePath) => {
    expect(findSyntaxErrors(filePath.endsWith('.kt') ? 'kotlin' : 'swift', readText(filePath))).toEqual([]);
  });

  it.each([
    ['swift', 'func run() {\n  start()\n'],
    ['kotlin', 'fun run() {\n  start()\n'],
  ])('rejects an unclosed brace in %s', (language, source) => {
    expect(findSyntaxErrors(language, source)).not.toEqual([]);
  });
});

describe('native code and TypeScript', () => {
  it('name the same modules', () => {
    expect(listUniqueMatches(nativeSource, /\bName\("(\w+)"\)/g)).toEqual(
      listUniqueMatches(platformSource, /requireOptionalNativeModule(?:<\w+>)?\('(\w+)'\)/g),
    );
  });

  it.each(listUniqueMatches(nativeSource, /Function(?:<.*>)?\("(\w+)"\)/g))('both declare %s', (functionName) => {
    expect(platformSource).toMatch(new RegExp(`\\b${functionName}\\(`));
  });

  it('name the same invocations', () => {
    expect(listUniqueMatches(nativeSource, /(?:Invocation\(name:|invocationName:|put\("name",) "(\w+)"/g)).toEqual(
      listUniqueMatches(readText('src/core/integrations/shortcuts/invocation-schema.ts'), /"(\w+)"/g),
    );
  });

  it('name the same optional parameters of Log Transaction', () => {
    expect(listUniqueMatches(nativeSource, /parameters\["(\w+)"\]/g)).toEqual(
      listUniqueMatches(readText('src/core/integrations/shortcuts/invocation-schema.ts'), /'(\w+)\?'/g),
    );
  });

  it('name the same Android widgets', () => {
    expect(listMatches(nativeSource, /BudgetWidgetProvider\("(\w+)"\)/g)).toEqual(WIDGET_NAMES);
  });
});

describe('the Android widget layouts', () => {
  it('declare the view ids that the Kotlin code uses', () => {
    const layoutSource = globSync('modules/home-widgets/android/src/main/res/layout/*.xml').map(readText).join('\n');

    expect(listUniqueMatches(layoutSource, /@\+id\/(\w+)/g)).toEqual(
      listUniqueMatches(nativeSource, /[ (]R\.id\.(\w+)/g),
    );
  });
});
