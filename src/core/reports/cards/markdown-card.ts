import { type } from 'arktype';
import type { CardData, CardType } from './card-type';
import { getPlainText, parseMarkdown, type MarkdownBlock } from './parse-markdown';

/** A longer text would take more than 50 ms to parse, and longer still to render. */
const MAX_CONTENT_LENGTH = 10_000;
/** The time of the lexer is quadratic in the number of unmatched emphasis marks and brackets. */
const MAX_DELIMITER_COUNT = 500;

const metaSchema = type({ 'content?': 'string', 'text_align?': "'left' | 'center' | 'right'" });

export type MarkdownMeta = typeof metaSchema.infer;

export interface MarkdownData extends CardData {
  blocks: MarkdownBlock[];
  /** `blocks` has only the lines that end within both limits. */
  isTruncated: boolean;
}

export const MARKDOWN_CARD: CardType<MarkdownMeta, MarkdownData> = {
  getDefaultName: (t) => t('Text'),
  findName: () => null,
  metaSchema,
  initialMeta: { content: '' },
  calculateData: async (_context, { content = '' }) => parseContent(content),
  createDump: ({ blocks }) => ({ figures: {}, series: {}, text: getPlainText(blocks) }),
};

function parseContent(content: string): MarkdownData {
  const delimiters = [...content.slice(0, MAX_CONTENT_LENGTH).matchAll(/[*_~]+|\[/g)];
  const maxLength = delimiters[MAX_DELIMITER_COUNT]?.index ?? MAX_CONTENT_LENGTH;
  const isTruncated = content.length > maxLength;
  const shownContent = isTruncated ? content.slice(0, content.lastIndexOf('\n', maxLength) + 1) : content;
  return { period: null, blocks: parseMarkdown(shownContent), isTruncated };
}
