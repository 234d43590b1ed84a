import { DomUtils, parseDocument } from 'htmlparser2';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

interface SpanStyle {
  isBold?: boolean;
  isItalic?: boolean;
  isStruckThrough?: boolean;
  isCode?: boolean;
  /** An `http`, `https` or `mailto` URL. */
  url?: string;
}

export interface MarkdownSpan extends SpanStyle {
  text: string;
}

export type MarkdownBlock =
  | { type: 'paragraph'; spans: MarkdownSpan[] }
  | { type: 'heading'; depth: number; spans: MarkdownSpan[] }
  | { type: 'quote'; blocks: MarkdownBlock[] }
  | { type: 'listItem'; marker: string; blocks: MarkdownBlock[] }
  /** The first row is the header. */
  | { type: 'table'; rows: MarkdownSpan[][][] }
  | { type: 'rule' };

/** Another scheme could open a screen of this app or of another one. */
const LINK_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

/** Parses GitHub-flavored Markdown. An image becomes its description and HTML stays text, so nothing can be loaded. */
export function parseMarkdown(content: string): MarkdownBlock[] {
  return toBlocks(Lexer.lex(content, { gfm: true, breaks: true }));
}

/** Returns the words of `blocks` on one line. */
export function getPlainText(blocks: MarkdownBlock[]): string {
  return blocks.map(getBlockText).join(' ').replace(/\s+/g, ' ').trim();
}

function getBlockText(block: MarkdownBlock): string {
  const joinSpans = (spans: MarkdownSpan[]): string => spans.map(({ text }) => text).join('');
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return joinSpans(block.spans);
    case 'quote':
    case 'listItem':
      return getPlainText(block.blocks);
    case 'table':
      return block.rows.flat().map(joinSpans).join(' ');
    case 'rule':
      return '';
  }
}

function toBlocks(tokens: Token[]): MarkdownBlock[] {
  // `Token` also covers the tokens of extensions, and none is installed.
  return (tokens as MarkedToken[]).flatMap((token): MarkdownBlock | MarkdownBlock[] => {
    switch (token.type) {
      case 'paragraph':
        return { type: 'paragraph', spans: toSpans(token.tokens) };
      case 'text':
        return { type: 'paragraph', spans: toSpans(token.tokens ?? [token]) };
      case 'html':
        return { type: 'paragraph', spans: [{ text: token.text.trim() }] };
      case 'code':
        return { type: 'paragraph', spans: [{ text: token.text, isCode: true }] };
      case 'heading':
        return { type: 'heading', depth: token.depth, spans: toSpans(token.tokens) };
      case 'blockquote':
        return { type: 'quote', blocks: toBlocks(token.tokens) };
      case 'list':
        return token.items.map((item, index) => ({
          type: 'listItem',
          marker: getListMarker(token, item, index),
          blocks: toBlocks(item.tokens),
        }));
      case 'table':
        return {
          type: 'table',
          rows: [token.header, ...token.rows].map((row) => row.map((cell) => toSpans(cell.tokens))),
        };
      case 'hr':
        return { type: 'rule' };
      default:
        return [];
    }
  });
}

function getListMarker(list: Tokens.List, item: Tokens.ListItem, index: number): string {
  if (item.task) {
    return item.checked ? '☑' : '☐';
  }
  return list.ordered ? `${Number(list.start) + index}.` : '•';
}

function toSpans(tokens: Token[], style: SpanStyle = {}): MarkdownSpan[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case 'strong':
        return toSpans(token.tokens, { ...style, isBold: true });
      case 'em':
        return toSpans(token.tokens, { ...style, isItalic: true });
      case 'del':
        return toSpans(token.tokens, { ...style, isStruckThrough: true });
      case 'link':
        return toSpans(token.tokens, LINK_URL_PATTERN.test(token.href) ? { ...style, url: token.href } : style);
      case 'codespan':
        return { ...style, text: token.text, isCode: true };
      case 'br':
        return { ...style, text: '\n' };
      case 'text':
        return { ...style, text: decodeEntities(token.text) };
      case 'escape':
      case 'html':
      case 'image':
        return { ...style, text: token.text };
      default:
        return [];
    }
  });
}

/** Replaces references such as `&nbsp;`, which the lexer leaves to a browser. */
function decodeEntities(text: string): string {
  return text.replace(/&#?\w+;/g, (entity) => DomUtils.textContent(parseDocument(entity)));
}
