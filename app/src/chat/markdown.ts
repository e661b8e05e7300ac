import { Lexer, type MarkedToken, type Token } from 'marked';

export type Emphasis = 'strong' | 'em' | 'del' | 'code';

export interface Span {
  text: string;
  emphasis: Emphasis[];
}

/** All that an answer can draw. No block or span loads, opens or runs anything. */
export type Block =
  | { type: 'paragraph' | 'heading'; spans: Span[] }
  | { type: 'code'; text: string }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'list'; items: { marker: string; blocks: Block[] }[] }
  | { type: 'table'; rows: Span[][][] }
  | { type: 'rule' };

/** Deeper quotes and lists are shown as typed: a phone has no width left to indent them. */
const MAX_DEPTH = 5;

// The lexer runs without extensions, so it makes only marked's own tokens.
const builtIn = (tokens: Token[]) => tokens as MarkedToken[];

function toSpans(tokens: Token[], emphasis: Emphasis[] = []): Span[] {
  return builtIn(tokens).flatMap((token): Span | Span[] => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        // One tilde starts a path in a home folder far more often than it strikes text out.
        if (/^~[^~]/.test(token.raw)) return { text: token.raw, emphasis };
        return toSpans(token.tokens, [...new Set([...emphasis, token.type])]);
      case 'codespan':
        return { text: token.text, emphasis: [...emphasis, 'code'] };
      case 'link': {
        const label = toSpans(token.tokens, emphasis);
        if (token.href.endsWith(token.text) && !token.raw.startsWith('[')) return label;
        return [...label, { text: ` (${token.href})`, emphasis }];
      }
      case 'br':
        return { text: '\n', emphasis };
      case 'text':
      case 'escape':
      case 'image':
        return { text: token.text, emphasis };
      default:
        return { text: token.raw, emphasis };
    }
  });
}

function asTyped(raw: string): Block {
  return { type: 'paragraph', spans: [{ text: raw.trim(), emphasis: [] }] };
}

function toBlocks(tokens: Token[], depth: number): Block[] {
  return builtIn(tokens).flatMap((token): Block | Block[] => {
    if (token.type === 'space' || token.type === 'checkbox') return [];
    if (depth > MAX_DEPTH) return asTyped(token.raw);
    switch (token.type) {
      case 'paragraph':
      case 'heading':
        return { type: token.type, spans: toSpans(token.tokens) };
      case 'text':
        return { type: 'paragraph', spans: toSpans(token.tokens ?? [token]) };
      case 'code':
        return { type: 'code', text: token.text };
      case 'blockquote':
        return { type: 'quote', blocks: toBlocks(token.tokens, depth + 1) };
      case 'list': {
        const items = token.items.map(({ task, checked, tokens: content }, index) => {
          const bullet = token.ordered ? `${Number(token.start) + index}.` : '•';
          const box = checked ? '✓' : '○';
          return { marker: task ? box : bullet, blocks: toBlocks(content, depth + 1) };
        });
        return { type: 'list', items };
      }
      case 'table': {
        const header = token.header.map((cell) => toSpans(cell.tokens, ['strong']));
        const rows = token.rows.map((row) => row.map((cell) => toSpans(cell.tokens)));
        return { type: 'table', rows: [header, ...rows] };
      }
      case 'hr':
        return { type: 'rule' };
      default:
        return asTyped(token.raw);
    }
  });
}

/** A model's Markdown as inert text: a link shows its address, an image its description. */
export function parseAnswer(text: string): Block[] {
  try {
    return toBlocks(Lexer.lex(text, { gfm: true, breaks: true }), 1);
  } catch {
    // A model stuck repeating ">" nests deeper than the lexer's stack.
    return [asTyped(text)];
  }
}

function wordsOf(block: Block): string[] {
  const join = (spans: Span[]) => spans.map(({ text }) => text).join('');
  if ('spans' in block) return [join(block.spans)];
  if ('blocks' in block) return block.blocks.flatMap(wordsOf);
  if ('items' in block) return block.items.flatMap(({ blocks }) => blocks.flatMap(wordsOf));
  if ('rows' in block) return block.rows.flat().map(join);
  return 'text' in block ? [block.text] : [];
}

/** An answer on one line, without its markup. */
export function plainText(markdown: string): string {
  return parseAnswer(markdown).flatMap(wordsOf).join(' ').replace(/\s+/g, ' ');
}
