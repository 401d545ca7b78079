import type { Portfolio } from '@portfolio-brief/api-client';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useStaleConnectionIds } from '~/brokerage';
import { selectAmount, useFormat } from '~/format';
import { useDisplayCurrency } from '~/profile';
import { isQuoteDelayed, useNow } from '~/quotes';
import { SectionHeader, useRefreshControl } from '~/ui';

import { buildListItems, type HoldingListItem } from './holding-list.rules';
import { HoldingRow } from './holding-row';

interface HoldingListProps extends PropsWithChildren {
  portfolio: Portfolio;
  onRefresh: () => Promise<unknown>;
  /** Must keep its identity, or every row renders on each update. */
  onSelectHolding?: (holdingId: string) => void;
}

/** The holdings by asset class. `children` scroll with the list, above it. */
export function HoldingList({ portfolio, onRefresh, onSelectHolding, children }: HoldingListProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { currency } = useDisplayCurrency();
  const now = useNow();
  const staleConnectionIds = useStaleConnectionIds();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(() => buildListItems(portfolio), [portfolio]);
  const listRef = useRef<FlatList<HoldingListItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: HoldingListItem }) {
    if (item.type === 'group') {
      return (
        <View className="pb-2 pt-3">
          <SectionHeader
            title={t(`assetClasses.${item.group.asset_class}`)}
            trailing={formatMoney(selectAmount(item.group.value, currency), currency)}
          />
        </View>
      );
    }
    return (
      <HoldingRow
        holding={item.holding}
        currency={currency}
        isDelayed={isQuoteDelayed(item.holding.quote, portfolio.sessions, now)}
        isStale={staleConnectionIds.some((id) => id === item.holding.connection_id)}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onSelect={onSelectHolding}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<View className="gap-3">{children}</View>}
      refreshControl={refreshControl}
      contentContainerClassName="px-4 pb-6"
      initialNumToRender={14}
      windowSize={7}
    />
  );
}
