import { ApiError, createHolding, updateHolding, type Holding } from '@portfolio-brief/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createIdempotencyKey, refreshHoldingQueries } from '~/api';
import { useServices } from '~/services';
import { showToast } from '~/ui';

import type { HoldableInstrument, Position } from './position.rules';

interface Submission {
  position: Position;
  /** The cost field still has its prefilled text. */
  isCostInitial: boolean;
}

/** Omits what the user left alone, so that a cost shortened for display keeps its stored digits. */
function buildUpdate(holding: Holding, { position, isCostInitial }: Submission) {
  const isCostUnchanged = isCostInitial && position.costCurrency === holding.cost_currency;
  return {
    ...(!Big(position.quantity).eq(holding.quantity) && { quantity: position.quantity }),
    ...(!isCostUnchanged && { cost_per_unit: position.cost, cost_currency: position.costCurrency }),
  };
}

export function useSaveHolding({ symbol, market }: HoldableInstrument, editedHolding?: Holding) {
  const { t } = useTranslation('holdings');
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  // One key for every attempt, so that a save whose response was lost is never added twice.
  const [idempotencyKey] = useState(createIdempotencyKey);

  async function addPosition({ quantity, cost, costCurrency }: Position): Promise<void> {
    try {
      await createHolding(
        { symbol, market, quantity, cost_per_unit: cost, cost_currency: costCurrency },
        { headers: { 'Idempotency-Key': idempotencyKey } },
      );
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'idempotency_key_reused') {
        throw error;
      }
      showToast(t('form.alreadySaved'), 'error');
    }
  }

  return useMutation({
    mutationFn: async (submission: Submission) => {
      await (editedHolding
        ? updateHolding(editedHolding.id, buildUpdate(editedHolding, submission))
        : addPosition(submission.position));
    },
    onSuccess: () => {
      haptics.notifySuccess();
      return refreshHoldingQueries(queryClient);
    },
  });
}
