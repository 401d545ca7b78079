import type { Holding, HoldingGroup, Portfolio } from '@portfolio-brief/api-client';

export type HoldingListItem =
  | { type: 'group'; key: string; group: HoldingGroup }
  | { type: 'holding'; key: string; holding: Holding; isFirst: boolean; isLast: boolean };

/** Flattens the groups and their holdings, in the server's order, for a virtualized list. */
export function buildListItems({ groups, holdings }: Portfolio): HoldingListItem[] {
  return groups.flatMap((group) => {
    const members = holdings.filter((holding) => holding.asset_class === group.asset_class);
    return [
      { type: 'group' as const, key: group.asset_class, group },
      ...members.map((holding, index) => ({
        type: 'holding' as const,
        key: holding.id,
        holding,
        isFirst: index === 0,
        isLast: index === members.length - 1,
      })),
    ];
  });
}
