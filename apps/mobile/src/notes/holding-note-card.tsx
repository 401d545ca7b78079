import { ApiError, useGetHoldingNote, type HoldingNote } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage, useQueryError } from '~/api';
import { DatedText, SourceList } from '~/figures';
import { useFormat } from '~/format';
import { Button, Card, Skeleton, SkeletonGroup, Text } from '~/ui';

export function HoldingNoteCard({ holdingId }: { holdingId: string }) {
  const { t } = useTranslation('notes');
  const query = useGetHoldingNote(holdingId);
  const { data: note, refetch } = query;
  const error = useQueryError(query);

  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading" weight="semibold">
        {t('title')}
      </Text>
      {note && <NoteContent note={note} />}
      {!note && (error ? <NoteError error={error} onRetry={refetch} /> : <NoteSkeleton />)}
    </Card>
  );
}

function NoteContent({ note }: { note: HoldingNote }) {
  const { t } = useTranslation('notes');
  const { formatTimestamp } = useFormat();
  return (
    <>
      <DatedText body={note.body} figures={note.figures} sources={note.headlines} />
      <Text variant="caption" tone="secondary">
        {t('quotedAt', { time: formatTimestamp(note.quoted_at, 'dateTime') })}
      </Text>
      {note.headlines.length > 0 && (
        <View className="-mb-3 mt-1">
          <SourceList sources={note.headlines} />
        </View>
      )}
    </>
  );
}

function NoteError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation(['notes', 'common']);
  const getErrorMessage = useErrorMessage();
  if (error instanceof ApiError && error.code === 'note_unavailable') {
    return <Text tone="secondary">{t('unavailable')}</Text>;
  }
  return (
    <View className="flex-row items-center gap-2">
      <Text tone="secondary" className="flex-1">
        {getErrorMessage(error)}
      </Text>
      <Button
        variant="text"
        label={t('common:retry')}
        accessibilityLabel={t('retry')}
        onPress={onRetry}
      />
    </View>
  );
}

function NoteSkeleton() {
  return (
    <SkeletonGroup className="gap-2.5 py-1">
      <Skeleton className="h-3.5 w-full" />
      <Skeleton className="h-3.5 w-full" />
      <Skeleton className="h-3.5 w-2/3" />
    </SkeletonGroup>
  );
}
