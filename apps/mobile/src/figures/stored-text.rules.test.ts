import { buildFigure, buildSource } from '@portfolio-brief/dev/backend/brief-fixtures';

import { parseStoredText } from './stored-text.rules';

const figure = buildFigure();
const source = buildSource();

function parseBody(body: string, sources = [source]) {
  return parseStoredText({ body, figures: [figure], sources });
}

function getWordTexts(body: string) {
  return parseBody(body).map(({ words }) =>
    words.map((word) => word.map((segment) => segment.text).join('')),
  );
}

describe('parseStoredText', () => {
  it('splits paragraphs at blank lines', () => {
    expect(getWordTexts('One two.\n\nThree.')).toEqual([['One', 'two.'], ['Three.']]);
  });

  it('keeps punctuation in the word of the figure that it follows', () => {
    expect(parseBody('Up [3.4%](figure:f1).')[0]?.words[1]).toEqual([
      { kind: 'figure', text: '3.4%', suffix: '', figure },
      { kind: 'text', text: '.' },
    ]);
  });

  it('allows a line break between a figure and a parenthesis', () => {
    expect(getWordTexts('[494원](figure:f1)([3.4%](figure:f1))')).toEqual([['494원', '(3.4%)']]);
  });

  it.each(['January 8', '1월 8일', 'S&P 500'])('keeps %s on one line', (phrase) => {
    expect(getWordTexts(`A ${phrase} B`)).toEqual([['A', phrase, 'B']]);
  });

  it('attaches a Korean ending to its figure', () => {
    expect(parseBody('총자산은 [62,581달러](figure:f1)예요.')[0]?.words[1]).toEqual([
      { kind: 'figure', text: '62,581달러', suffix: '예요', figure },
      { kind: 'text', text: '.' },
    ]);
  });

  it('splits a cited headline into words that refer to its source', () => {
    expect(parseBody('[Chips climb](source:s1)')[0]?.words).toEqual([
      [{ kind: 'source', text: 'Chips', source }],
      [{ kind: 'source', text: 'climb', source }],
    ]);
  });

  it('treats a source without an HTTP URL as text', () => {
    const [paragraph] = parseBody('[Chips](source:s1)', [buildSource({ url: 'tel:5550100' })]);

    expect(paragraph?.words).toEqual([[{ kind: 'text', text: 'Chips' }]]);
  });

  it('marks a heading and removes its prefix', () => {
    expect(parseBody('## Risks')).toEqual([
      { isHeading: true, words: [[{ kind: 'text', text: 'Risks' }]] },
    ]);
  });

  it.each(['[site](https://example.com)', '<b>bold</b>', '**bold**'])(
    'leaves %s as text',
    (text) => {
      expect(parseBody(text)[0]?.words).toEqual([[{ kind: 'text', text }]]);
    },
  );
});
