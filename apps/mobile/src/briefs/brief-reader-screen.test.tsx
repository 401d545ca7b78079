import type { Brief } from '@portfolio-brief/api-client';
import {
  advanceTime,
  buildBrief,
  buildBriefWithoutAudio,
  buildFigure,
  createFakeBackend,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function renderReader(brief: Brief | object = buildBrief(), preferences = {}) {
  const backend = createFakeBackend();
  backend.respond('GET /briefs/brief-1', brief);
  const initialRoutes = [{ name: 'BriefReader' as const, params: { briefId: 'brief-1' } }];
  return renderApp({ backend, preferences, initialRoutes });
}

const BRIEF_WITH_QUANTITY = buildBrief({
  body: 'You hold [85](figure:f1) shares.',
  figures: [buildFigure({ value: '85', unit: 'quantity', is_signed: false })],
});

describe('Brief Reader', () => {
  it('shows the headline and the data-as-of date', async () => {
    await renderReader();

    expect(await screen.findByRole('heading', { name: 'Nvidia led your gain' })).toBeOnTheScreen();
    expect(screen.getByText('Data as of Fri, Jan 8, 2027')).toBeOnTheScreen();
  });

  it('dates each figure', async () => {
    await renderReader();

    expect(await screen.findByLabelText('Nvidia rose 3.4% (Jan 8).')).toBeOnTheScreen();
  });

  it('dates a figure over several days with its period', async () => {
    await renderReader(buildBrief({ figures: [buildFigure({ start_date: '2027-01-04' })] }));

    expect(await screen.findByRole('button', { name: '3.4% (Jan 4 – Jan 8)' })).toBeOnTheScreen();
  });

  it('dates figures in Korean', async () => {
    await renderReader(buildBrief(), { language: 'ko' });

    expect(await screen.findByRole('button', { name: '3.4% (1월 8일)' })).toBeOnTheScreen();
  });

  it('explains a tapped figure, with its sign and the time it was measured', async () => {
    const { user } = await renderReader(buildBrief({ figures: [buildFigure({ value: '-3.41' })] }));

    await user.press(await screen.findByRole('button', { name: '3.4% (Jan 8)' }));

    expect(screen.getByRole('heading', { name: 'Nvidia day change' })).toBeOnTheScreen();
    expect(screen.getByText('−3.4%')).toBeOnTheScreen();
    expect(screen.getByText('Jan 8, 4:00 PM')).toBeOnTheScreen();
  });

  it('offers a figure to a screen reader as an action of its paragraph', async () => {
    await renderReader();
    const paragraph = await screen.findByLabelText('Nvidia rose 3.4% (Jan 8).');

    fireEvent(paragraph, 'accessibilityAction', { nativeEvent: { actionName: 'f1' } });

    expect(screen.getByRole('heading', { name: 'Nvidia day change' })).toBeOnTheScreen();
  });

  it('summarizes the contribution bars', async () => {
    await renderReader();

    const name = 'What moved your total, Jan 8: NVDA +$646.32, BTC −$152.60';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('shows a share count without a date', async () => {
    await renderReader(BRIEF_WITH_QUANTITY);

    expect(await screen.findByLabelText('You hold 85 shares.')).toBeOnTheScreen();
  });

  it('shows no share count while amounts are hidden', async () => {
    await renderReader(BRIEF_WITH_QUANTITY, { areAmountsHidden: true });

    expect(await screen.findByLabelText('You hold hidden amount shares.')).toBeOnTheScreen();
    expect(screen.queryByText(/85/)).not.toBeOnTheScreen();
  });

  it('shows no amount while amounts are hidden', async () => {
    const { user } = await renderReader(buildBrief(), { areAmountsHidden: true });

    await user.press(await screen.findByRole('button', { name: 'hidden amount (Jan 8)' }));

    expect(screen.queryByText(/\$(494|646|152)/)).toBeNull();
    expect(screen.queryByLabelText(/\$(494|646|152)/)).toBeNull();
  });

  it('opens a source', async () => {
    const { user, services } = await renderReader();

    await user.press(await screen.findByRole('link', { name: /Sample Wire · Jan 8/ }));

    expect(services.linkOpener.openedUrls).toEqual(['https://news.example.com/chipmakers']);
  });

  it('keeps the text and disables Play when audio is unavailable', async () => {
    await renderReader(buildBriefWithoutAudio('unavailable'));

    expect(await screen.findByText('Audio isn’t available for this brief.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
    expect(screen.getByLabelText('Nvidia rose 3.4% (Jan 8).')).toBeOnTheScreen();
  });

  it('enables Play when pending audio becomes ready', async () => {
    const { backend } = await renderReader(buildBriefWithoutAudio('pending'));
    await screen.findByText('Preparing audio…');
    backend.respond('GET /briefs/brief-1', buildBrief());

    act(() => backend.emit({ type: 'audio.ready', brief_id: 'brief-1' }));

    expect(await screen.findByRole('button', { name: 'Play', disabled: false })).toBeOnTheScreen();
  });

  it('polls for pending audio when no event arrives', async () => {
    const { backend } = await renderReader(buildBriefWithoutAudio('pending'));
    await screen.findByText('Preparing audio…');
    backend.respond('GET /briefs/brief-1', buildBrief());

    await advanceTime(5_000);

    expect(await screen.findByRole('button', { name: 'Play', disabled: false })).toBeOnTheScreen();
  });

  it('says so when the brief could not be written', async () => {
    await renderReader(buildBrief({ status: 'failed' }));

    expect(await screen.findByText('We couldn’t write this brief')).toBeOnTheScreen();
  });

  it('loads the brief on Retry after an error', async () => {
    const { backend, user } = await renderReader(refuse(500, 'server_error'));
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    backend.respond('GET /briefs/brief-1', buildBrief());

    await user.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Nvidia led your gain' })).toBeOnTheScreen();
  });
});
