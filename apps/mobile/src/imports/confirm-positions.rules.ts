import type { PositionPreview } from '@portfolio-brief/api-client';
import Big from 'big.js';

/** What an import does to a manual holding of the same instrument. */
export type OverlapChoice = 'replace' | 'add' | 'keep';

export interface ImportSelection {
  replacedHoldingIds: string[];
  removedHoldingIds: string[];
}

export function getManualHoldingIds(positions: readonly PositionPreview[]): string[] {
  return positions.flatMap(({ manual_holding: holding }) => (holding ? [holding.id] : []));
}

/** The manual and the imported quantity together, after `choice` is applied. */
export function getResultingQuantity(position: PositionPreview, choice: OverlapChoice): string {
  const keptQuantity = choice === 'replace' ? 0 : (position.manual_holding?.quantity ?? 0);
  return Big(position.quantity).plus(keptQuantity).toFixed();
}
