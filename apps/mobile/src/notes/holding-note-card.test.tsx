import {
  buildHolding,
  buildNote,
  buildPortfolio,
  buildSource,
  createFakeBackend,
  neverRespond,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';

const NOTE_ROUTE = 'GET /holdings/:id/note';
const NOTE_TEXT = 'Apple rose 2% (Jan 8), ahead of the S&P 500.';

async function openHolding(noteReply, holding = buildHolding()) {
  const backend = createFakeBackend();
  backend.respond('GET /portfolio', buildPortfolio({ holdings: [holding] }));
  backend.respond(NOTE_ROUTE, noteReply);
  const initialRoutes = [{ name: 'HoldingDetail', params: { holdingId: holding.id } }];
  return { ...(await renderApp({ backend, initialRoutes })), backend };
}

describe('What moved it', () => {
  it('shows the note with a date on its figure', async () => {
    await openHolding(buildNote());

    expect(await screen.findByLabelText(NOTE_TEXT)).toBeOnTheScreen();
  });

  it('says when the described price was measured', async () => {
    await openHolding(buildNote({ quoted_at: '2027-01-08T15:15:00Z' }));

    expect(await screen.findByText(/^Price as of Jan 8.*10:15\sAM$/)).toBeOnTheScreen();
  });

  it('opens a headline', async () => {
    const { user, services } = await openHolding(buildNote());

    await user.press(await screen.findByRole('link', { name: /Sample Wire · Jan 8/ }));

    expect(services.linkOpener.openedUrls).toEqual(['https://news.example.com/chipmakers']);
  });

  it('does not link a headline whose URL is not HTTP(S)', async () => {
    await openHolding(buildNote({ headlines: [buildSource({ url: 'javascript:void(0)' })] }));

    await screen.findByText('Chipmakers climb on data center orders');
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  it('shows a skeleton while the note loads', async () => {
    await openHolding(neverRespond);

    await screen.findByText('What moved it');
    expect(screen.getAllByRole('progressbar', { name: 'Loading' })).not.toHaveLength(0);
  });

  it('explains that a holding without a price has no note', async () => {
    await openHolding(refuse(404, 'note_unavailable'));

    expect(await screen.findByText(/once this holding has a price/)).toBeOnTheScreen();
  });

  it('loads the note on Retry after a failure', async () => {
    const { user, backend } = await openHolding(refuse(400, 'bad_request'));
    const retryButton = await screen.findByRole('button', { name: 'Retry loading the note' });
    backend.respond(NOTE_ROUTE, buildNote());

    await user.press(retryButton);

    expect(await screen.findByLabelText(NOTE_TEXT)).toBeOnTheScreen();
  });

  it('keeps the note when a refresh fails', async () => {
    const { backend } = await openHolding(buildNote());
    await screen.findByLabelText(NOTE_TEXT);
    backend.respond(NOTE_ROUTE, refuse(400, 'bad_request'));

    await act(async () => backend.emit({ type: 'holdings.changed' }));

    expect(backend.getRequests(NOTE_ROUTE).length).toBeGreaterThan(1);
    expect(screen.getByLabelText(NOTE_TEXT)).toBeOnTheScreen();
  });

  it('is absent for cash', async () => {
    const cash = buildHolding({ symbol: 'USD', market: 'CASH', asset_class: 'cash', quote: null });
    await openHolding(buildNote(), cash);

    await screen.findByRole('button', { name: 'Edit' });
    expect(screen.queryByText('What moved it')).not.toBeOnTheScreen();
  });
});
