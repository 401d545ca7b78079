import {
  advanceTime,
  buildBrief,
  createFakeBackend,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function renderReader() {
  const backend = createFakeBackend();
  backend.respond('GET /briefs/brief-1', buildBrief());
  const initialRoutes = [{ name: 'BriefReader' as const, params: { briefId: 'brief-1' } }];
  const app = await renderApp({ backend, initialRoutes });
  await screen.findByRole('button', { name: 'Play' });
  return { ...app, player: app.services.audioPlayer };
}

async function renderPlayingReader() {
  const app = await renderReader();
  await app.user.press(getButton('Play'));
  await waitFor(() => expect(app.player.status.state).toBe('playing'));
  act(() => app.player.reportStatus({ positionSeconds: 24 }));
  return app;
}

describe('the player controls', () => {
  it('name the brief on the lock screen', async () => {
    const { player } = await renderPlayingReader();

    expect(player.track).toMatchObject({
      title: 'Nvidia led your gain',
      subtitle: 'US close · Fri, Jan 8',
    });
  });

  it('show the elapsed and remaining time', async () => {
    await renderPlayingReader();

    expect(screen.getByRole('slider')).toHaveTextContent('0:24−0:44');
  });

  it.each([
    ['Skip forward 15 seconds', 39],
    ['Skip back 15 seconds', 9],
  ])('%s', async (name, expectedSeconds) => {
    const { user, player } = await renderPlayingReader();

    await user.press(getButton(name));

    expect(player.status.positionSeconds).toBe(expectedSeconds);
  });

  it('let a screen reader adjust the position', async () => {
    const { player } = await renderPlayingReader();

    const nativeEvent = { actionName: 'increment' };
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent });

    expect(player.status.positionSeconds).toBe(39);
  });

  it('cycle through five speeds', async () => {
    const { user, player } = await renderPlayingReader();
    const rates = [];

    for (let pressCount = 0; pressCount < 5; pressCount += 1) {
      await user.press(getButton(/^Playback speed/));
      rates.push(player.rate);
    }

    expect(rates).toEqual([1.25, 1.5, 2, 0.75, 1]);
  });

  it('remember the speed after a restart', async () => {
    const { user, unmount } = await renderReader();
    await user.press(getButton('Playback speed 1×'));
    unmount();

    const { player } = await renderPlayingReader();

    expect(player.rate).toBe(1.25);
  });

  it('acceptance check 7: show Play after a pause on the lock screen', async () => {
    const { player } = await renderPlayingReader();

    act(() => player.reportStatus({ state: 'paused' }));

    expect(getButton('Play')).toBeEnabled();
  });

  it('highlight the spoken paragraph', async () => {
    await renderPlayingReader();

    expect(screen.getByLabelText('Nvidia rose 3.4% (Jan 8).')).toBeSelected();
  });

  it('seek to a tapped paragraph', async () => {
    const { user, player } = await renderPlayingReader();

    await user.press(screen.getByLabelText(/^Your portfolio gained/));

    expect(player.status).toEqual({ state: 'playing', positionSeconds: 4 });
  });

  it('download the audio on request', async () => {
    const { user } = await renderReader();

    await user.press(getButton('Download audio'));

    expect(await screen.findByRole('img', { name: 'Audio downloaded' })).toBeOnTheScreen();
  });

  it('explain a failed download', async () => {
    const { user, services } = await renderReader();
    services.audioCache.shouldFailDownloads = true;

    await user.press(getButton('Play'));

    expect(await screen.findByText(/^We couldn’t play this brief/)).toBeOnTheScreen();
  });

  it('disable Play offline when the audio is not downloaded', async () => {
    const { services } = await renderReader();

    act(() => services.networkMonitor.setConnected(false));

    expect(getButton('Play')).toBeDisabled();
    expect(screen.getByText('You’re offline, and this audio isn’t downloaded.')).toBeOnTheScreen();
  });
});

describe('the mini player', () => {
  it('stays on screen across tabs', async () => {
    const { user } = await renderPlayingReader();

    await user.press(getButton('Back'));
    await user.press(await screen.findByRole('tab', { name: 'Briefs' }));

    expect(getButton('Now playing: US close')).toHaveTextContent(/0:24 \/ 1:08 · 1×/);
  });

  it('unloads the track when closed', async () => {
    const { user, player } = await renderPlayingReader();
    await user.press(getButton('Back'));

    await user.press(await screen.findByRole('button', { name: 'Close player' }));

    expect(player.track).toBeNull();
  });
});

describe('the end of a session', () => {
  it('stops playback and removes the downloads', async () => {
    const { backend, player, services } = await renderPlayingReader();

    act(() => backend.closeSockets(4401));
    await advanceTime(0);

    expect(player.track).toBeNull();
    expect(await services.audioCache.listKeys()).toEqual([]);
  });
});
