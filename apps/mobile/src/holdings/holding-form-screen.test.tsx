import type { Holding } from '@portfolio-brief/api-client';
import {
  advanceTime,
  buildHolding,
  buildInstrumentDetail,
  buildPortfolio,
  buildQuote,
  createFakeBackend,
  neverRespond,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const COST_LABEL = 'Cost per share (optional)';
const NEW_HOLDING_PARAMS = { symbol: 'AAPL', market: 'US', quantity: '1' };

interface FormOptions {
  holdings?: Holding[];
  params?: object;
  backend?: ReturnType<typeof createFakeBackend>;
}

async function renderForm({
  holdings = [],
  params = NEW_HOLDING_PARAMS,
  backend = createFakeBackend(),
}: FormOptions = {}) {
  backend.respond('GET /portfolio', buildPortfolio({ holdings }));
  backend.respond('POST /holdings', buildHolding());
  backend.respond('PATCH /holdings/:id', buildHolding());
  const app = await renderApp({ backend, initialRoutes: [{ name: 'HoldingForm', params }] });
  await screen.findByLabelText('Shares');
  return {
    ...app,
    fill: (label: string, text: string) => app.user.paste(screen.getByLabelText(label), text),
    save: () => app.user.press(screen.getByRole('button', { name: 'Save' })),
  };
}

describe('adding a holding', () => {
  it('saves the quantity with the latest price as its cost', async () => {
    const { backend, fill, save } = await renderForm();
    await fill('Shares', '2');

    await save();

    expect(backend.getRequests('POST /holdings')[0]?.body).toEqual({
      symbol: 'AAPL',
      market: 'US',
      quantity: '2',
      cost_per_unit: '204',
      cost_currency: 'USD',
    });
  });

  it('returns to Home with the new holding', async () => {
    const { backend, fill, save } = await renderForm();
    await fill('Shares', '10');
    backend.respond('GET /portfolio', buildPortfolio());

    await save();

    expect(await screen.findByRole('button', { name: /^AAPL, 10 shares/ })).toBeOnTheScreen();
  });

  it('confirms a save with a haptic', async () => {
    const { services, save } = await renderForm();

    await save();

    await screen.findByText('Start with one holding');
    expect(services.haptics.events).toEqual(['success']);
  });

  it('returns to Home without waiting for the chart', async () => {
    const { backend, save } = await renderForm();
    backend.respond('GET /portfolio', buildPortfolio());
    backend.respond('GET /portfolio/history', neverRespond);

    await save();

    expect(await screen.findByRole('button', { name: /^AAPL, 10 shares/ })).toBeOnTheScreen();
  });

  it('never fills the cost with the price of an earlier visit', async () => {
    const { backend, user } = await renderForm();
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(1_000);
    backend.respond('GET /instruments/US/AAPL', refuse(500, 'server_error'));

    await user.press(screen.getByRole('button', { name: 'AAPL' }));

    expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
  });

  it('announces a field error to screen readers', async () => {
    const { fill } = await renderForm();

    await fill('Shares', '0');

    await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter more than 0 shares.',
    );
  });

  it('disables Save and shows an error when the quantity is 0', async () => {
    const { fill } = await renderForm();

    await fill('Shares', '0');

    expect(await screen.findByText('Enter more than 0 shares.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves a cleared cost as unknown', async () => {
    const { backend, user, save } = await renderForm();
    await user.clear(screen.getByLabelText(COST_LABEL));

    await save();

    expect(backend.getRequests('POST /holdings')[0]?.body).toMatchObject({ cost_per_unit: null });
  });

  it('converts the prefilled cost to won', async () => {
    const { user } = await renderForm();

    await user.press(screen.getByRole('radio', { name: 'Korean won' }));

    expect(screen.getByLabelText(COST_LABEL)).toHaveDisplayValue('285600');
  });

  it('keeps a typed cost when the currency changes', async () => {
    const { user, fill } = await renderForm();
    await fill(COST_LABEL, '140,000');

    await user.press(screen.getByRole('radio', { name: 'Korean won' }));

    expect(screen.getByLabelText(COST_LABEL)).toHaveDisplayValue('140,000');
  });

  it('saves a pasted cost in the currency that it names', async () => {
    const { backend, fill, save } = await renderForm();
    await fill(COST_LABEL, '140,000원');

    await save();

    expect(backend.getRequests('POST /holdings')[0]?.body).toMatchObject({
      cost_per_unit: '140000',
      cost_currency: 'KRW',
    });
  });

  it('keeps the cost when the price updates', async () => {
    const { backend } = await renderForm();
    const detail = buildInstrumentDetail({ quote: buildQuote({ price: '210' }) });
    backend.respond('GET /instruments/US/AAPL', detail);

    act(() => backend.emit({ type: 'quotes.updated' }));

    await screen.findByLabelText('Position value, $210.00');
    expect(screen.getByLabelText(COST_LABEL)).toHaveDisplayValue('204');
  });

  it('can save an instrument without a price', async () => {
    const backend = createFakeBackend();
    backend.respond('GET /instruments/US/AAPL', buildInstrumentDetail({ quote: null }));

    await renderForm({ backend });

    expect(screen.getByText('No price')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('previews the merge with a manual holding', async () => {
    const { fill } = await renderForm({ holdings: [buildHolding()] });

    await fill('Shares', '10');

    expect(screen.getByLabelText('New total, 20 shares')).toBeOnTheScreen();
    expect(screen.getByLabelText('New average cost, $177.00')).toBeOnTheScreen();
  });

  it('previews no merge with a synced holding', async () => {
    await renderForm({ holdings: [buildHolding({ source: 'brokerage' })] });

    expect(screen.queryByText(/You already hold/)).not.toBeOnTheScreen();
  });

  it('retries a timed-out save with the same idempotency key', async () => {
    const { backend, save } = await renderForm();
    backend.respond('POST /holdings', neverRespond);
    await save();
    await advanceTime(8000);
    await screen.findByText(/taking too long/);

    await save();

    const keys = backend
      .getRequests('POST /holdings')
      .map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('says when an earlier attempt was already saved', async () => {
    const { backend, save } = await renderForm();
    backend.respond('POST /holdings', refuse(422, 'idempotency_key_reused'));

    await save();

    expect(await screen.findByText(/^Your first save went through/)).toBeOnTheScreen();
  });

  it('names the limit and keeps the input when the server refuses', async () => {
    const { backend, fill, save } = await renderForm();
    backend.respond('POST /holdings', refuse(409, 'holding_limit_reached'));
    await fill('Shares', '7');

    await save();

    expect(await screen.findByText(/limit of 1,000 holdings/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Shares')).toHaveDisplayValue('7');
  });

  it('disables Save while offline', async () => {
    const { services } = await renderForm();

    act(() => services.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps typed input when the user declines to discard it', async () => {
    const { user, fill } = await renderForm();
    await fill('Shares', '7');
    await user.press(screen.getByRole('button', { name: 'Back' }));

    await user.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByLabelText('Shares')).toHaveDisplayValue('7');
  });

  it('leaves when the user discards typed input', async () => {
    const { user, fill } = await renderForm();
    await fill('Shares', '7');
    await user.press(screen.getByRole('button', { name: 'Back' }));

    await user.press(screen.getByRole('button', { name: 'Discard' }));

    expect(await screen.findByText('Start with one holding')).toBeOnTheScreen();
  });
});

describe('editing a holding', () => {
  const editOptions = {
    holdings: [buildHolding({ cost_per_unit: '133.333333333333' })],
    params: { holdingId: 'holding-aapl' },
  };

  it('leaves an untouched cost out of the update', async () => {
    const { backend, fill, save } = await renderForm(editOptions);
    await fill('Shares', '12');

    await save();

    expect(backend.getRequests('PATCH /holdings/:id')[0]?.body).toEqual({ quantity: '12' });
  });

  it('sends a changed cost with its currency', async () => {
    const { backend, fill, save } = await renderForm(editOptions);
    await fill(COST_LABEL, '0');

    await save();

    expect(backend.getRequests('PATCH /holdings/:id')[0]?.body).toEqual({
      cost_per_unit: '0',
      cost_currency: 'USD',
    });
  });
});
