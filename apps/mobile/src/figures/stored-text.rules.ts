import type { Figure, Source } from '@portfolio-brief/api-client';

import { isHttpUrl } from '~/services';

export interface FigureSegment {
  kind: 'figure';
  text: string;
  /** A Korean particle or ending attached to the figure. The date comes after it. */
  suffix: string;
  figure: Figure;
}

export type Segment =
  | { kind: 'text' | 'quantity'; text: string }
  | { kind: 'source'; text: string; source: Source }
  | FigureSegment;

export interface StoredText {
  body: string;
  figures: readonly Figure[];
  sources?: readonly Source[];
}

/** Segments with no space between them. A line never breaks inside a word. */
export type Word = Segment[];

export interface Paragraph {
  isHeading: boolean;
  words: Word[];
}

const HEADING_PREFIX = '## ';
const REFERENCE_PATTERN = /\[([^[\]]*)\]\((?:figure|source):([fs]\d+)\)([가-힣]*)/g;
/** A space, except inside "January 8", "1월 8일" and "S&P 500". */
const WORD_SEPARATOR_PATTERN = /(?<![A-Z][a-z]+(?= \d)|\d월|S&P)\s+/;

/** Returns one paragraph per block of `body`, so an index here is also an index into its timings. */
export function parseStoredText(storedText: StoredText): Paragraph[] {
  return storedText.body.split('\n\n').map((block) => {
    const isHeading = block.startsWith(HEADING_PREFIX);
    const text = isHeading ? block.slice(HEADING_PREFIX.length) : block;
    // Korean attaches a parenthesis to the figure before it, and two dated figures can fill a line.
    const spacedText = text.replaceAll(')(', ') (');
    return { isHeading, words: groupIntoWords(parseSegments(spacedText, storedText)) };
  });
}

function parseSegments(text: string, storedText: StoredText): Segment[] {
  const segments: Segment[] = [];
  let offset = 0;
  for (const match of text.matchAll(REFERENCE_PATTERN)) {
    const [reference, label = '', id = '', suffix = ''] = match;
    segments.push(
      { kind: 'text', text: text.slice(offset, match.index) },
      ...resolveReference({ text: label, id, suffix }, storedText),
    );
    offset = match.index + reference.length;
  }
  return [...segments, { kind: 'text', text: text.slice(offset) }];
}

/** A reference to an unknown id, or to a source without an HTTP(S) URL, is plain text. */
function resolveReference(
  { text, id, suffix }: { text: string; id: string; suffix: string },
  { figures, sources }: StoredText,
): Segment[] {
  const figure = figures.find((candidate) => candidate.id === id);
  if (figure?.unit === 'quantity') {
    return [
      { kind: 'quantity', text },
      { kind: 'text', text: suffix },
    ];
  }
  if (figure) return [{ kind: 'figure', text, suffix, figure }];
  const source = sources?.find((candidate) => candidate.id === id);
  if (!source || !isHttpUrl(source.url)) return [{ kind: 'text', text: text + suffix }];
  return [
    { kind: 'source', text, source },
    { kind: 'text', text: suffix },
  ];
}

function groupIntoWords(segments: Segment[]): Word[] {
  let currentWord: Word = [];
  const words = [currentWord];
  for (const segment of segments) {
    const parts =
      segment.kind === 'figure' ? [segment.text] : segment.text.split(WORD_SEPARATOR_PATTERN);
    parts.forEach((text, index) => {
      if (index > 0) {
        currentWord = [];
        words.push(currentWord);
      }
      if (text !== '') currentWord.push({ ...segment, text });
    });
  }
  return words.filter((word) => word.length > 0);
}
