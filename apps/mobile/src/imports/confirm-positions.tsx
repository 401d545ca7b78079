import type { PositionPreview, SkippedRow } from '@portfolio-brief/api-client';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '~/api';
import { Button, Card, Footer, IconTile, InlineError, ListCard, ListRow, Text } from '~/ui';

import {
  getManualHoldingIds,
  type ImportSelection,
  type OverlapChoice,
} from './confirm-positions.rules';
import { OverlapOptions } from './overlap-options';
import { PositionList } from './position-list';

interface ConfirmPositionsProps {
  source: { icon: LucideIcon; title: string; caption: string };
  positions: readonly PositionPreview[];
  skippedRows: readonly SkippedRow[];
  /** Manual holdings that the source lacks, which the user can select for removal. */
  missingHoldings?: readonly PositionPreview[];
  overlapChoices: readonly OverlapChoice[];
  isSubmitting: boolean;
  errorMessage?: string;
  /** Replaces the confirm button when there are no positions. */
  emptyAction?: { label: string; onPress: () => void };
  onConfirm: (selection: ImportSelection) => void;
}

/** The body of a screen that shows what an import would change, before anything is saved. */
export function ConfirmPositions(props: ConfirmPositionsProps) {
  const { source, positions, overlapChoices, errorMessage, emptyAction } = props;
  const { t } = useTranslation(['imports', 'common']);
  const isOffline = useIsOffline();
  // No default: either choice is wrong for some users, and would double or lose their shares.
  const [choice, setChoice] = useState<OverlapChoice>();
  const [removedHoldingIds, setRemovedHoldingIds] = useState<string[]>([]);

  const overlapIds = getManualHoldingIds(positions);
  const isEmpty = positions.length === 0;
  const isChoicePending = overlapIds.length > 0 && choice === undefined;

  function toggleRemoval(holdingId: string) {
    setRemovedHoldingIds((ids) =>
      ids.includes(holdingId) ? ids.filter((id) => id !== holdingId) : [...ids, holdingId],
    );
  }

  function getNotice() {
    if (isOffline) return t('common:offlineAction');
    if (isChoicePending) return t('overlap.pending');
    const count = removedHoldingIds.length;
    return count > 0 ? t('missing.removalNotice', { count }) : undefined;
  }

  const notice = getNotice();
  return (
    <>
      <PositionList
        positions={positions}
        skippedRows={props.skippedRows}
        missingHoldings={isEmpty ? [] : (props.missingHoldings ?? [])}
        choice={choice}
        isSyncedQuantityShown={overlapChoices.includes('add')}
        removedHoldingIds={removedHoldingIds}
        onToggleRemoval={toggleRemoval}
      >
        <ListCard>
          <ListRow
            leading={<IconTile icon={source.icon} />}
            title={source.title}
            subtitle={source.caption}
          />
        </ListCard>
        {isEmpty && (
          <Card>
            <Text tone="secondary">{t('noPositions')}</Text>
          </Card>
        )}
        {overlapIds.length > 0 && (
          <OverlapOptions
            overlapCount={overlapIds.length}
            options={overlapChoices}
            choice={choice}
            onChange={setChoice}
          />
        )}
      </PositionList>
      <Footer>
        {errorMessage !== undefined && <InlineError message={errorMessage} />}
        {notice !== undefined && (
          <Text aria-live="polite" variant="caption" tone="secondary" className="text-center">
            {notice}
          </Text>
        )}
        {isEmpty && emptyAction ? (
          <Button {...emptyAction} disabled={isOffline} />
        ) : (
          <Button
            label={isEmpty ? t('continue') : t('confirm', { count: positions.length })}
            isLoading={props.isSubmitting}
            disabled={isOffline || isChoicePending}
            onPress={() =>
              props.onConfirm({
                replacedHoldingIds: choice === 'replace' ? overlapIds : [],
                removedHoldingIds,
              })
            }
          />
        )}
      </Footer>
    </>
  );
}
