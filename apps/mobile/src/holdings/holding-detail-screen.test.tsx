import type { Holding } from '@portfolio-brief/api-client';
import {
  advanceTime,
  buildHolding,
  buildPortfolio,
  buildQuote,
  createFakeBackend,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const HISTORY_ROUTE = 'GET /instruments/US/AAPL/history';
const SPLIT_NOTICE = { date: '2027-01-07', numerator: 4, denominator: 1, previous_quantity: '3' };

async function renderDetail(
  overrides: Partial<Holding> = {},
  { backend = createFakeBackend(), ...options }: Parameters<typeof renderApp>[0] = {},
) {
  backend.respond('GET /portfolio', buildPortfolio({ holdings: [buildHolding(overrides)] }));
  const initialRoutes = [{ name: 'HoldingDetail' as const, params: { holdingId: 'holding-aapl' } }];
  const app = await renderApp({ ...options, backend, initialRoutes });
  await screen.findByLabelText(/^(Position value|Value in)/);
  return app;
}

describe('Holding Detail', () => {
  it('shows the price with its dated day change', async () => {
    await renderDetail();

    expect(screen.getByText('$204.00')).toBeOnTheScreen();
    expect(screen.getByText('+$4.00 (+2.00%)')).toBeOnTheScreen();
    expect(screen.getByText('Fri, Jan 8')).toBeOnTheScreen();
  });

  it('shows the position value and the gain against cost', async () => {
    await renderDetail();

    expect(screen.getByLabelText('Position value, $2,040.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gain against cost, +$540.00 (+36.00%)')).toBeOnTheScreen();
  });

  it('shows no gain without a cost', async () => {
    await renderDetail({ cost_per_unit: null, cost_gain: null, cost_gain_pct: null });

    expect(screen.queryByText('Gain against cost')).not.toBeOnTheScreen();
  });

  it('shows a gain without a percentage for a cost of 0', async () => {
    await renderDetail({ cost_per_unit: '0', cost_gain: '2040.00', cost_gain_pct: null });

    expect(screen.getByLabelText('Gain against cost, +$2,040.00')).toBeOnTheScreen();
  });

  it('masks the position while amounts are hidden', async () => {
    await renderDetail({}, { preferences: { areAmountsHidden: true } });

    expect(screen.queryByText(/2,040|540|150/)).not.toBeOnTheScreen();
  });

  it('tells screen readers that an amount is hidden', async () => {
    await renderDetail({}, { preferences: { areAmountsHidden: true } });

    expect(screen.getByLabelText('Position value, amount hidden')).toBeOnTheScreen();
  });

  it('summarizes a chart that ends at the live price', async () => {
    await renderDetail();

    expect(
      await screen.findByLabelText('Price from $160.00 on Dec 8 to $204.00 on Jan 8.'),
    ).toBeOnTheScreen();
  });

  it('requests one month by default, then the selected range', async () => {
    const { backend, user } = await renderDetail();

    await user.press(screen.getByRole('radio', { name: '1 year' }));

    expect(backend.getRequests(HISTORY_ROUTE).map(({ query }) => query.range)).toEqual([
      '1M',
      '1Y',
    ]);
  });

  it('shows the scrubbed close with its change over the range', async () => {
    await renderDetail();
    const chart = await screen.findByLabelText(/^Price from/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    await advanceTime(0);
    const { onUpdate } = (getByGestureTestId('chart-scrub') as PanGesture).handlers;

    act(() => onUpdate?.({ x: 150 } as Parameters<typeof onUpdate>[0]));

    expect(screen.getByText('+$20.00 (+12.50%)')).toBeOnTheScreen();
    expect(screen.getByText('Dec 8 to Dec 30')).toBeOnTheScreen();
  });

  it('keeps the position when the chart fails to load', async () => {
    const backend = createFakeBackend();
    backend.respond(HISTORY_ROUTE, refuse(500, 'server_error'));

    await renderDetail({}, { backend });

    expect(await screen.findByText('We couldn’t load the chart.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Position value, $2,040.00')).toBeOnTheScreen();
  });

  it('tags an old crypto quote as delayed, with its time', async () => {
    await renderDetail({ market: 'CRYPTO', quote: buildQuote({ market: 'CRYPTO' }) });

    expect(screen.getByText('delayed')).toBeOnTheScreen();
    expect(screen.getByText(/^As of Jan 8, 4:00\sPM$/)).toBeOnTheScreen();
  });

  it('captions crypto in won as the converted global price', async () => {
    await renderDetail({ market: 'CRYPTO', cost_currency: 'KRW' });

    expect(screen.getByText(/global price, converted/)).toBeOnTheScreen();
  });

  it('shows cash in the other currency', async () => {
    await renderDetail({ market: 'CASH', symbol: 'USD', quantity: '2040', quote: null });

    expect(screen.getByLabelText('Value in won, ₩2,856,000')).toBeOnTheScreen();
  });

  it('hides Edit and Delete for a synced holding', async () => {
    await renderDetail({ source: 'brokerage' });

    expect(screen.getByText('synced')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
  });

  it('deletes after confirmation and returns to Home', async () => {
    const { backend, user } = await renderDetail();
    backend.respond('DELETE /holdings/holding-aapl', null);
    backend.respond('GET /portfolio', buildPortfolio({ holdings: [] }));
    await user.press(screen.getByRole('button', { name: 'Delete holding' }));

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('Start with one holding')).toBeOnTheScreen();
    expect(backend.getRequests('DELETE /holdings/holding-aapl')).toHaveLength(1);
  });

  it('shows a failed deletion in the sheet', async () => {
    const { backend, user } = await renderDetail();
    backend.respond('DELETE /holdings/:id', refuse(500, 'server_error'));
    await user.press(screen.getByRole('button', { name: 'Delete holding' }));

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong on our side/);
  });

  it('says when the holding was deleted elsewhere', async () => {
    const { backend } = await renderDetail();
    backend.respond('GET /portfolio', buildPortfolio({ holdings: [] }));

    act(() => backend.emit({ type: 'holdings.changed' }));

    expect(await screen.findByText('This holding is gone')).toBeOnTheScreen();
  });

  it('explains a split', async () => {
    await renderDetail({ quantity: '12', split_notice: SPLIT_NOTICE });

    expect(screen.getByText(/4-for-1 split on Jan 7.*from 3 to 12/)).toBeOnTheScreen();
  });

  it('restores the quantity on Undo', async () => {
    const { backend, user } = await renderDetail({ quantity: '12', split_notice: SPLIT_NOTICE });
    const restoredHolding = buildHolding({ quantity: '3' });
    backend.respond('POST /holdings/:id/split/undo', restoredHolding);
    backend.respond('GET /portfolio', buildPortfolio({ holdings: [restoredHolding] }));

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByLabelText('Shares, 3')).toBeOnTheScreen();
    expect(backend.getRequests('POST /holdings/:id/split/undo')[0]?.body).toEqual({
      date: '2027-01-07',
    });
  });
});
