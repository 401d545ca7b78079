import type { Brief } from '@portfolio-brief/api-client';
import { buildBrief, buildSlot, createFakeBackend, renderApp } from '@portfolio-brief/dev/testing';
import { screen } from '@testing-library/react-native';

const WEEKEND_BRIEF = buildBrief({
  id: 'brief-2',
  type: 'weekend',
  slot_date: '2027-01-02',
  data_as_of: '2026-12-31',
  headline: 'A calm week',
  audio_duration: 130,
});

function createBackend(briefs: Brief[]) {
  const backend = createFakeBackend();
  backend.respond('GET /briefs', { results: briefs, next_cursor: null });
  return backend;
}

describe('Briefs', () => {
  it('shows the type, data-as-of date and length of a brief under its date', async () => {
    await renderApp({ backend: createBackend([WEEKEND_BRIEF]), tab: 'Briefs' });

    const name = 'Weekend Read. A calm week. Data as of Dec 31 · 2 min';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Sat, Jan 2' })).toBeOnTheScreen();
  });

  it('names the next slot that has not passed, in local time', async () => {
    const backend = createBackend([WEEKEND_BRIEF]);
    backend.respond('GET /briefs/schedule', {
      results: [
        buildSlot('us_mid', '2027-01-08', '2027-01-08T17:30:00Z'),
        buildSlot('kr_open', '2027-01-11', '2027-01-11T00:15:00Z'),
      ],
    });

    await renderApp({ backend, tab: 'Briefs' });

    expect(await screen.findByText('Next: Seoul open, Sunday 7:15 PM')).toBeOnTheScreen();
  });

  it('loads the next page', async () => {
    const backend = createFakeBackend();
    backend.respond('GET /briefs', ({ query }) =>
      query.cursor === 'page-2'
        ? { results: [WEEKEND_BRIEF], next_cursor: null }
        : { results: [buildBrief()], next_cursor: 'page-2' },
    );
    const { user } = await renderApp({ backend, tab: 'Briefs' });

    await user.press(await screen.findByRole('button', { name: 'Load earlier briefs' }));

    expect(await screen.findByText('A calm week')).toBeOnTheScreen();
  });

  it('offers to add a holding when there are no briefs', async () => {
    await renderApp({ backend: createBackend([]), tab: 'Briefs' });

    expect(await screen.findByRole('button', { name: 'Add a holding' })).toBeEnabled();
  });

  it('opens a listed brief while the server is unreachable', async () => {
    const backend = createBackend([WEEKEND_BRIEF]);
    const { user } = await renderApp({ backend, tab: 'Briefs' });
    const row = await screen.findByText('A calm week');
    backend.setReachable(false);

    await user.press(row);

    expect(await screen.findByLabelText('Nvidia rose 3.4% (Jan 8).')).toBeOnTheScreen();
  });
});
