import type { Answer, AskMessage, AskQuota } from '@portfolio-brief/api-client';

const CREATED_AT = '2027-01-08T21:30:00Z';

export function buildAskQuota(overrides: Partial<AskQuota> = {}): AskQuota {
  return { limit: 30, remaining: 30, reset_at: '2027-01-09T05:00:00Z', ...overrides };
}

/** The answer and its question, in the order in which the thread lists them. */
export function buildTurn(question: string): [AskMessage, AskMessage] {
  const fields = { figures: [], sources: [], created_at: CREATED_AT };
  const answer: AskMessage = {
    ...fields,
    id: `answer:${question}`,
    role: 'assistant',
    text: 'Your portfolio is worth [$62,581](figure:f1).',
    figures: [
      {
        id: 'f1',
        value: '62581',
        unit: 'USD',
        label: 'Total value',
        market: null,
        trading_date: '2027-01-08',
        start_date: null,
        as_of: '2027-01-08T21:00:00Z',
        is_signed: false,
      },
    ],
  };
  return [answer, { ...fields, id: `question:${question}`, role: 'user', text: question }];
}

export function buildAnswer(text: string): Answer {
  const [answer, question] = buildTurn(text);
  return { ...answer, question, quota: buildAskQuota({ remaining: 29 }) };
}
