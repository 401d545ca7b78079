import type { AskQuota } from '@portfolio-brief/api-client';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConnectivityBanner, QueryErrorState, useIsOffline, useQueryError } from '~/api';
import { EmptyState, LargeHeader, Screen, Text } from '~/ui';

import { QuestionComposer } from './question-composer';
import { ThreadList, ThreadSkeleton } from './thread-list';
import { ThreadStatus } from './thread-status';
import { useAskQuestion, useQuota, useThread } from './use-thread';

const styles = StyleSheet.create({ content: { flex: 1 } });

export function AskScreen() {
  const { t } = useTranslation('ask');
  const thread = useThread();
  const quota = useQuota();
  const isOffline = useIsOffline();
  const { openQuestion, isPending, sendQuestion } = useAskQuestion(thread.data);

  const isLimitReached = quota?.remaining === 0;
  const hasContent = Boolean(thread.data?.length) || openQuestion !== null || isLimitReached;
  const limitReason = isLimitReached ? t('limitPlaceholder') : undefined;

  return (
    <Screen surface="card">
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <LargeHeader title={t('title')} trailing={quota && <QuestionsLeft quota={quota} />} />
        <View className="px-4">
          <ConnectivityBanner />
        </View>
        {hasContent ? (
          <ThreadList
            thread={thread}
            isAnswerPending={isPending}
            status={<ThreadStatus openQuestion={openQuestion} quota={quota} />}
          />
        ) : (
          <ScrollView keyboardDismissMode="on-drag" contentContainerClassName="px-4">
            <ThreadPlaceholder thread={thread} />
          </ScrollView>
        )}
        <QuestionComposer
          disabledReason={isOffline ? t('offlinePlaceholder') : limitReason}
          isBusy={isPending || thread.data === undefined}
          onSend={sendQuestion}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function QuestionsLeft({ quota: { remaining, limit } }: { quota: AskQuota }) {
  const { t } = useTranslation('ask');
  return (
    <Text
      variant="caption"
      tone="secondary"
      isNumeric
      aria-label={t('questionsLeftLabel', { remaining, limit })}
    >
      {t('questionsLeft', { remaining, limit })}
    </Text>
  );
}

function ThreadPlaceholder({ thread }: { thread: ReturnType<typeof useThread> }) {
  const { t } = useTranslation('ask');
  const error = useQueryError(thread);
  if (thread.data) {
    return <EmptyState icon={MessageCircle} title={t('emptyTitle')} message={t('emptyMessage')} />;
  }
  if (error) {
    return <QueryErrorState error={error} onRetry={thread.refetch} />;
  }
  return <ThreadSkeleton />;
}
