import { Parser } from 'htmlparser2';
import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { StatementError } from '../statement-error';

const STEP_LENGTH = 16 * 1024;
const MAX_DEPTH = 200;

/** `path` has the lowercase names of the open elements without namespace prefixes, and ends with `name`. */
interface XmlHandlers {
  onOpen?(name: string, attributes: Record<string, string>, path: readonly string[]): void;
  /** Receives all text between two tags at once. */
  onText?(name: string, text: string, path: readonly string[]): void;
  onClose?(name: string): void;
}

/**
 * Passes the elements of `xml` to `handlers`, and returns the names of those that are still open at its end. A closing
 * tag also closes the open elements inside it, which OFX relies on. Entities that the document defines are not expanded.
 */
export function* readXml(xml: string, handlers: XmlHandlers): SteppedTask<string[]> {
  const path: string[] = [];
  let text = '';

  function flushText(): void {
    if (text !== '') {
      handlers.onText?.(path.at(-1) ?? '', text, path);
      text = '';
    }
  }

  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        flushText();
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
        if (path.push(name) > MAX_DEPTH) {
          throw new StatementError('incomplete');
        }
        handlers.onOpen?.(name, attributes, path);
      },
      ontext(part) {
        text += part;
      },
      onclosetag() {
        flushText();
        const name = path.pop() ?? '';
        handlers.onClose?.(name);
      },
    },
    { xmlMode: true },
  );
  for (let index = 0; index < xml.length; index += STEP_LENGTH) {
    parser.write(xml.slice(index, index + STEP_LENGTH));
    yield;
  }
  const unclosedNames = [...path];
  parser.end();
  return unclosedNames;
}
