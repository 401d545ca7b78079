import { useGetInstrument, useGetPortfolio, type Market } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { QueryErrorState, useQueryError } from '~/api';
import type { ScreenProps } from '~/navigation';
import { Header, Screen, ScreenScrollView } from '~/ui';

import { HoldingForm } from './holding-form';
import { HoldingPlaceholder, HoldingSkeleton } from './holding-placeholder';
import { QuotedInstrumentRow } from './instrument-row';

interface NewHoldingFormProps {
  symbol: string;
  market: Market;
  quantity?: string;
}

function NewHoldingForm({ symbol, market, quantity }: NewHoldingFormProps) {
  const portfolioQuery = useGetPortfolio();
  // Never cached, because an old price would become the cost when this request fails.
  const detailQuery = useGetInstrument(market, symbol, { query: { gcTime: 0 } });
  const detailError = useQueryError(detailQuery);

  // `isPending` would recur on each retry of a failed request, and discard the input or the error.
  if (!detailQuery.isFetched || !portfolioQuery.isFetched) {
    return <HoldingSkeleton />;
  }
  if (detailQuery.data === undefined) {
    return (
      <ScreenScrollView>
        <QueryErrorState error={detailError} onRetry={() => detailQuery.refetch()} />
      </ScreenScrollView>
    );
  }
  const { instrument, quote, fx_rate: fxRate } = detailQuery.data;
  return (
    <HoldingForm
      instrument={instrument}
      quote={quote}
      rate={fxRate?.rate ?? null}
      holdings={portfolioQuery.data?.holdings}
      initialQuantity={quantity}
    >
      <QuotedInstrumentRow instrument={instrument} quote={quote} />
    </HoldingForm>
  );
}

function ExistingHoldingForm({ holdingId }: { holdingId: string }) {
  const portfolioQuery = useGetPortfolio();
  const holding = portfolioQuery.data?.holdings.find(({ id }) => id === holdingId);

  if (holding === undefined) {
    return <HoldingPlaceholder query={portfolioQuery} />;
  }
  return (
    <HoldingForm
      instrument={holding}
      quote={holding.quote}
      rate={portfolioQuery.data?.fx_rate?.rate ?? null}
      editedHolding={holding}
    >
      <QuotedInstrumentRow instrument={holding} quote={holding.quote} />
    </HoldingForm>
  );
}

export function HoldingFormScreen({ route: { params } }: ScreenProps<'HoldingForm'>) {
  const { t } = useTranslation('holdings');
  const isEditing = 'holdingId' in params;
  return (
    <Screen surface="card">
      <Header title={isEditing ? t('form.editTitle') : t('add.title')} />
      {isEditing ? <ExistingHoldingForm {...params} /> : <NewHoldingForm {...params} />}
    </Screen>
  );
}
