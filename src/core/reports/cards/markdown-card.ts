import { type } from 'arktype';
import type { CardData, CardType } from './card-type';
import { getPlainText, parseMarkdown, type MarkdownBlock } from './parse-markdown';

const metaSchema = type({ 'content?': 'string', 'text_align?': "'left' | 'center' | 'right'" });

export type MarkdownMeta = typeof metaSchema.infer;

export interface MarkdownData extends CardData {
  blocks: MarkdownBlock[];
}

export const MARKDOWN_CARD: CardType<MarkdownMeta, MarkdownData> = {
  getDefaultName: (t) => t('Text'),
  findName: () => null,
  metaSchema,
  initialMeta: { content: '' },
  calculateData: async (_context, { content = '' }) => ({ period: null, blocks: parseMarkdown(content) }),
  createDump: ({ blocks }) => ({ figures: {}, series: {}, text: getPlainText(blocks) }),
};
