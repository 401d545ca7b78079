import type { AskMessage, AskQuota, PaginatedAskMessageList } from '@portfolio-brief/api-client';
import type { InfiniteData } from '@tanstack/react-query';

export const MAX_QUESTION_LENGTH = 300;

export type ThreadPages = InfiniteData<PaginatedAskMessageList, string | null>;

export interface SentQuestion {
  text: string;
  idempotencyKey: string;
  /** The newest message in the thread when the question was first sent. */
  previousMessageId: string | undefined;
}

/** Puts `messages` at the start of the first page, except those that a refetch already added. */
export function prependMessages(thread: ThreadPages, messages: AskMessage[]): ThreadPages {
  const storedIds = new Set(thread.pages.flatMap((page) => page.results.map(({ id }) => id)));
  const newMessages = messages.filter(({ id }) => !storedIds.has(id));
  const pages = thread.pages.map((page, index) =>
    index === 0 ? { ...page, results: [...newMessages, ...page.results] } : page,
  );
  return { ...thread, pages };
}

/** True when the server has answered `question`, even if its response never arrived. */
export function isQuestionStored(messages: AskMessage[], question: SentQuestion): boolean {
  const previousIndex = messages.findIndex(({ id }) => id === question.previousMessageId);
  const newerMessages = previousIndex === -1 ? messages : messages.slice(0, previousIndex);
  return newerMessages.some(({ role, text }) => role === 'user' && text === question.text);
}

export function applyQuotaReset(quota: AskQuota, now: number): AskQuota {
  return now >= Date.parse(quota.reset_at) ? { ...quota, remaining: quota.limit } : quota;
}
