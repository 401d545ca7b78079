import {
  ApiError,
  askQuestion,
  getGetAskQuotaQueryKey,
  getListAskMessagesQueryKey,
  listAskMessages,
  useGetAskQuota,
  type AskMessage,
  type AskQuota,
} from '@portfolio-brief/api-client';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createIdempotencyKey } from '~/api';
import { useNow } from '~/quotes';

import {
  applyQuotaReset,
  isQuestionStored,
  prependMessages,
  type SentQuestion,
  type ThreadPages,
} from './thread.rules';

/** The server waits up to 20 seconds for a language model. */
const ANSWER_TIMEOUT_MS = 30_000;
const THREAD_QUERY_KEY = [...getListAskMessagesQueryKey(), 'pages'];

export interface OpenQuestion {
  text: string;
  /** Null while the answer is pending. */
  error: Error | null;
  retry: () => void;
}

export function isLimitError(error: Error): error is ApiError {
  return error instanceof ApiError && error.code === 'question_limit_reached';
}

/** The user's questions and answers, newest first. */
export function useThread() {
  return useInfiniteQuery({
    queryKey: THREAD_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      listAskMessages({ cursor: pageParam ?? undefined }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}

export function useQuota(): AskQuota | undefined {
  const { data: quota } = useGetAskQuota();
  const now = useNow();
  return quota && applyQuotaReset(quota, now);
}

/** `openQuestion` is the sent question that `messages` does not contain yet. */
export function useAskQuestion(messages: AskMessage[] = []) {
  const { t } = useTranslation('ask');
  const queryClient = useQueryClient();
  const { mutate, variables, error, isPending } = useMutation({
    mutationFn: ({ text, idempotencyKey }: SentQuestion) =>
      askQuestion({ text }, createRequestOptions(idempotencyKey)),
    onSuccess: async ({ question, quota, ...answer }) => {
      // A read that started before the answer would overwrite it.
      await queryClient.cancelQueries({ queryKey: THREAD_QUERY_KEY });
      await queryClient.cancelQueries({ queryKey: getGetAskQuotaQueryKey() });
      queryClient.setQueryData<ThreadPages>(
        THREAD_QUERY_KEY,
        (thread) => thread && prependMessages(thread, [answer, question]),
      );
      queryClient.setQueryData<AskQuota>(getGetAskQuotaQueryKey(), (cached) => cached && quota);
      AccessibilityInfo.announceForAccessibility(t('answered'));
    },
    onError: (failure) => {
      if (isLimitError(failure)) {
        const { limit, reset_at } = failure.problem;
        queryClient.setQueryData(getGetAskQuotaQueryKey(), { limit, reset_at, remaining: 0 });
      }
    },
  });

  const isOpen = variables && (isPending || error) && !isQuestionStored(messages, variables);
  const openQuestion: OpenQuestion | null = isOpen
    ? { text: variables.text, error, retry: () => mutate(variables) }
    : null;

  function sendQuestion(text: string) {
    mutate({ text, idempotencyKey: createIdempotencyKey(), previousMessageId: messages[0]?.id });
  }

  return { openQuestion, isPending, sendQuestion };
}

function createRequestOptions(idempotencyKey: string) {
  return { timeoutMs: ANSWER_TIMEOUT_MS, headers: { 'Idempotency-Key': idempotencyKey } };
}
