import { ApiError, deleteHolding, type Holding } from '@portfolio-brief/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshHoldingQueries } from '~/api';

export function useDeleteHolding() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (holding: Holding) =>
      deleteHolding(holding.id).catch((error: unknown) => {
        // A retry gets 404 when only the first attempt's response was lost.
        if (!(error instanceof ApiError) || error.status !== 404) {
          throw error;
        }
      }),
    onSuccess: () => refreshHoldingQueries(queryClient),
  });
}
