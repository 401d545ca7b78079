import { buildReview, createFakeBackend, refuse, renderApp } from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';

async function openReview(reply) {
  const backend = createFakeBackend();
  backend.respond('GET /review', reply);
  const app = await renderApp({ backend, initialRoutes: [{ name: 'Review' }] });
  return { ...app, backend };
}

const SEVEN_SECTOR_REVIEW = buildReview({
  allocations: {
    ...buildReview().allocations,
    sector: [
      { key: 'technology', percent: 50 },
      { key: 'financials', percent: 20 },
      { key: 'health_care', percent: 10 },
      { key: 'industrials', percent: 8 },
      { key: 'energy', percent: 7 },
      { key: 'materials', percent: 3 },
      { key: 'utilities', percent: 2 },
    ],
  },
});

describe('Review', () => {
  it('opens from the card on Home', async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole('button', { name: /25.3% in one holding/ }));

    expect(await screen.findByText('Written Fri, Jan 8 · Data as of Jan 8')).toBeOnTheScreen();
  });

  it('flags a concentrated portfolio', async () => {
    await openReview({ review: buildReview(), update_due_at: null });

    expect(await screen.findByText('Concentrated')).toBeOnTheScreen();
  });

  it('does not flag a portfolio that is not concentrated', async () => {
    await openReview({ review: buildReview({ is_concentrated: false }), update_due_at: null });

    await screen.findByText('Largest holding');
    expect(screen.queryByText('Concentrated')).not.toBeOnTheScreen();
  });

  it('explains the HHI in plain words', async () => {
    await openReview({ review: buildReview({ hhi: '0.3800' }), update_due_at: null });

    expect(
      await screen.findByText('HHI 0.38: about as spread out as 2.6 equal holdings.'),
    ).toBeOnTheScreen();
  });

  it('lists an unknown sector as Unclassified', async () => {
    await openReview({ review: buildReview(), update_due_at: null });

    expect(await screen.findByLabelText('Unclassified, 13%')).toBeOnTheScreen();
  });

  it('combines the smallest of many sectors', async () => {
    await openReview({ review: SEVEN_SECTOR_REVIEW, update_due_at: null });

    expect(await screen.findByLabelText('2 others, 5%')).toBeOnTheScreen();
  });

  it('lists every sector after Show all', async () => {
    const { user } = await openReview({ review: SEVEN_SECTOR_REVIEW, update_due_at: null });

    await user.press(await screen.findByRole('button', { name: 'Show all' }));

    expect(screen.getByLabelText('Utilities, 2%')).toBeOnTheScreen();
  });

  it('says when a pending update is due', async () => {
    await openReview({ review: buildReview(), update_due_at: '2027-01-08T21:35:00Z' });

    expect(await screen.findByText(/updates at about 4:35\sPM/)).toBeOnTheScreen();
  });

  it('replaces the writing state when the review is ready', async () => {
    const { backend } = await openReview({ review: null, update_due_at: '2027-01-08T21:30:00Z' });
    await screen.findByText('It will appear here in a moment.');
    backend.respond('GET /review', { review: buildReview(), update_due_at: null });

    await act(async () => backend.emit({ type: 'review.ready' }));

    expect(await screen.findByText('Largest holding')).toBeOnTheScreen();
  });

  it('offers to add a holding when there is nothing to review', async () => {
    await openReview({ review: null, update_due_at: null });

    expect(await screen.findByRole('button', { name: 'Add a holding' })).toBeEnabled();
  });

  it('offers Retry when the review fails to load', async () => {
    await openReview(refuse(400, 'bad_request'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
