import { type } from 'arktype';
import type { CardData, CardType } from './card-type';
import { getPlainText, parseMarkdown, type MarkdownBlock } from './parse-markdown';

/** A longer text would take more than 50 ms to parse, and longer still to render. */
const MAX_CONTENT_LENGTH = 10_000;

const metaSchema = type({ 'content?': 'string', 'text_align?': "'left' | 'center' | 'right'" });

export type MarkdownMeta = typeof metaSchema.infer;

export interface MarkdownData extends CardData {
  blocks: MarkdownBlock[];
  /** `blocks` has only the lines that end within `MAX_CONTENT_LENGTH`. */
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
  const isTruncated = content.length > MAX_CONTENT_LENGTH;
  const shownContent = isTruncated ? content.slice(0, content.lastIndexOf('\n', MAX_CONTENT_LENGTH) + 1) : content;
  return { period: null, blocks: parseMarkdown(shownContent), isTruncated };
}
