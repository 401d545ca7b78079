import type { AskQuota } from '@portfolio-brief/api-client';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useErrorMessage, useIsOffline } from '~/api';
import { useFormat } from '~/format';
import { useColors } from '~/theme';
import { Banner, Button, Text } from '~/ui';

import { QuestionBubble, ReplyRow } from './message-row';
import { isLimitError, type OpenQuestion } from './use-thread';

interface ThreadStatusProps {
  openQuestion: OpenQuestion | null;
  quota: AskQuota | undefined;
}

/** The end of the thread: the question that has no answer yet, and the reached limit. */
export function ThreadStatus({ openQuestion, quota }: ThreadStatusProps) {
  const isLimitReached = quota?.remaining === 0;
  return (
    <View>
      {openQuestion && <QuestionBubble text={openQuestion.text} />}
      {openQuestion && !openQuestion.error && <PendingReply />}
      {openQuestion?.error && !isLimitReached && (
        <FailedReply error={openQuestion.error} onRetry={openQuestion.retry} />
      )}
      {isLimitReached && <LimitNotice quota={quota} />}
    </View>
  );
}

function PendingReply() {
  const { t } = useTranslation('ask');
  const colors = useColors();
  return (
    <ReplyRow>
      <View
        accessible
        role="progressbar"
        aria-label={t('pending')}
        className="flex-row items-center gap-2"
      >
        <ActivityIndicator aria-hidden color={colors.secondary} />
        <Text tone="secondary" className="flex-1">
          {t('pending')}
        </Text>
      </View>
    </ReplyRow>
  );
}

function FailedReply({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation(['ask', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  return (
    <ReplyRow>
      <Text role="alert" aria-live="polite" tone="danger">
        {isLimitError(error) ? t('failed') : getErrorMessage(error)}
      </Text>
      <View className="self-start">
        <Button
          variant="secondary"
          icon={RotateCw}
          label={t('common:retry')}
          disabled={isOffline}
          onPress={onRetry}
        />
      </View>
    </ReplyRow>
  );
}

function LimitNotice({ quota }: { quota: AskQuota }) {
  const { t } = useTranslation('ask');
  const { formatTimestamp } = useFormat();
  const time = formatTimestamp(quota.reset_at, 'dateTime');
  return (
    <View className="mt-4">
      <Banner icon={Clock} message={t('limitReached', { limit: quota.limit, time })} />
    </View>
  );
}
