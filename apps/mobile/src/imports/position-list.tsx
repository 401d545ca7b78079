import type { PositionPreview, SkippedRow } from '@portfolio-brief/api-client';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { ListCardItem, SectionHeader } from '~/ui';

import type { OverlapChoice } from './confirm-positions.rules';
import { MissingHoldingRow } from './missing-holding-row';
import { PositionRow } from './position-row';
import { SkippedPositionRow } from './skipped-position-row';

interface PositionListProps extends PropsWithChildren {
  positions: readonly PositionPreview[];
  skippedRows: readonly SkippedRow[];
  missingHoldings: readonly PositionPreview[];
  choice: OverlapChoice | undefined;
  isSyncedQuantityShown: boolean;
  removedHoldingIds: readonly string[];
  onToggleRemoval: (holdingId: string) => void;
}

/** `children` scroll above the sections. */
export function PositionList(props: PositionListProps) {
  const { positions, skippedRows, missingHoldings, choice, isSyncedQuantityShown } = props;
  const { t } = useTranslation('imports');
  const sections: { key: string; title: string; data: ReactElement[] }[] = [
    {
      key: 'positions',
      title: t('positionsTitle', { count: positions.length }),
      data: positions.map((position, index) => (
        <PositionRow
          key={index}
          position={position}
          choice={choice}
          isSyncedQuantityShown={isSyncedQuantityShown}
        />
      )),
    },
    {
      key: 'skipped',
      title: t('skippedTitle', { count: skippedRows.length }),
      data: skippedRows.map((row, index) => <SkippedPositionRow key={index} row={row} />),
    },
    {
      key: 'missing',
      title: t('missing.title', { count: missingHoldings.length }),
      data: missingHoldings.flatMap(({ manual_holding: holding, ...position }) =>
        holding ? (
          <MissingHoldingRow
            key={holding.id}
            position={position}
            isRemoved={props.removedHoldingIds.includes(holding.id)}
            onToggle={() => props.onToggleRemoval(holding.id)}
          />
        ) : (
          []
        ),
      ),
    },
  ];

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      ListHeaderComponent={<View className="gap-3">{props.children}</View>}
      renderSectionHeader={({ section }) => (
        <View className="pb-2 pt-3">
          <SectionHeader title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListCardItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          {item}
        </ListCardItem>
      )}
    />
  );
}
