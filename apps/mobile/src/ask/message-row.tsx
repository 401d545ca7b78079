import type { AskMessage } from '@portfolio-brief/api-client';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DatedText } from '~/figures';
import { BrandMark, Text } from '~/ui';

export function QuestionBubble({ text }: { text: string }) {
  const { t } = useTranslation('ask');
  return (
    <View
      accessible
      aria-label={t('questionLabel', { text })}
      className="mt-5 max-w-[85%] self-end rounded-[20px] rounded-br-md bg-primary px-3.5 py-2.5"
    >
      <Text selectable tone="white">
        {text}
      </Text>
    </View>
  );
}

/** The app's side of the thread: an answer, or what stands in for one. */
export function ReplyRow({ children }: PropsWithChildren) {
  return (
    <View className="mt-3 flex-row items-start gap-2.5">
      <BrandMark size={28} />
      <View className="min-h-7 flex-1 justify-center gap-2.5">{children}</View>
    </View>
  );
}

export const MessageRow = memo(function MessageRow({ message }: { message: AskMessage }) {
  if (message.role === 'user') {
    return <QuestionBubble text={message.text} />;
  }
  return (
    <ReplyRow>
      <DatedText body={message.text} figures={message.figures} sources={message.sources} />
    </ReplyRow>
  );
});
