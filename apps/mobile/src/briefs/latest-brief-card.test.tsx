import type { Brief } from '@portfolio-brief/api-client';
import {
  advanceTime,
  buildBrief,
  buildBriefWithoutAudio,
  createFakeBackend,
  renderApp,
  type FakeBackend,
} from '@portfolio-brief/dev/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

const CACHE_WRITE_DELAY_MS = 2_000;

function respondWithBriefs(backend: FakeBackend, ...briefs: Brief[]) {
  backend.respond('GET /briefs', { results: briefs, next_cursor: null });
}

function renderHome(...briefs: Brief[]) {
  const backend = createFakeBackend();
  respondWithBriefs(backend, ...briefs);
  backend.respond('GET /briefs/brief-1', buildBrief());
  return renderApp({ backend });
}

function emitFirstBriefReady(backend: FakeBackend) {
  const ids = { brief_id: 'brief-1', brief_type: 'first', slot_date: '2027-01-08' } as const;
  act(() => backend.emit({ type: 'brief.ready', ...ids }));
}

describe('the latest brief card', () => {
  it('replaces its progress with the first brief when that is ready', async () => {
    const { backend } = await renderHome(buildBrief({ type: 'first', status: 'queued' }));
    await screen.findByText('Writing your first brief');
    respondWithBriefs(backend, buildBrief({ type: 'first' }));

    emitFirstBriefReady(backend);

    expect(await screen.findByText('First brief · Fri, Jan 8')).toBeOnTheScreen();
  });

  it('keeps the previous brief while a newer one is being written', async () => {
    await renderHome(
      buildBrief({ id: 'brief-2', status: 'generating', headline: '' }),
      buildBrief(),
    );

    expect(await screen.findByText('Nvidia led your gain')).toBeOnTheScreen();
  });

  it('requests and downloads audio that is pending', async () => {
    await renderHome(buildBriefWithoutAudio('pending'));

    expect(await screen.findByText('Downloaded · 1 min listen')).toBeOnTheScreen();
  });

  it('downloads the audio again when the brief is rewritten', async () => {
    const { backend, services } = await renderHome(buildBrief());
    await screen.findByText('Downloaded · 1 min listen');
    respondWithBriefs(backend, buildBrief({ generated_at: '2027-01-08T21:31:00Z' }));

    emitFirstBriefReady(backend);

    await waitFor(async () =>
      expect(await services.audioCache.listKeys()).toEqual([
        'brief-1_1799443800000',
        'brief-1_1799443860000',
      ]),
    );
  });

  it('plays offline after a restart', async () => {
    const { backend, services, unmount } = await renderHome(buildBrief());
    await screen.findByText('Downloaded · 1 min listen');
    await advanceTime(CACHE_WRITE_DELAY_MS);
    unmount();
    backend.setReachable(false);
    services.networkMonitor.setConnected(false);
    services.audioCache.shouldFailDownloads = true;
    const { user } = await renderApp({ backend, services });

    await user.press(await screen.findByRole('button', { name: 'Play', disabled: false }));

    await waitFor(() => expect(services.audioPlayer.status.state).toBe('playing'));
  });
});
