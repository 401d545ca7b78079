import {
  advanceTime,
  buildAnswer,
  buildAskQuota,
  buildTurn,
  createFakeBackend,
  neverRespond,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

const ANSWER_TEXT = /Your portfolio is worth \$62,581/;
const LIMIT_TEXT = 'You’ve asked all 30 questions for today. You can ask again on Jan 9, 12:00 AM.';

async function renderAsk(replies: Record<string, object> = {}) {
  const backend = createFakeBackend();
  Object.entries(replies).forEach(([route, reply]) => backend.respond(route, reply));
  const app = await renderApp({ backend, tab: 'Ask' });
  await advanceTime(100);
  return app;
}

async function sendQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTime(100);
}

describe('Ask', () => {
  it('opens with an introduction, the questions left and the footer', async () => {
    await renderAsk();

    expect(await screen.findByRole('heading', { name: 'Ask about what you own' })).toBeVisible();
    expect(screen.getByText('30 of 30 left')).toBeVisible();
    expect(screen.getByText('Explains, does not advise')).toBeVisible();
  });

  it('shows the answer and the new number of questions left', async () => {
    await renderAsk();

    await sendQuestion('What is my total?');

    expect(screen.getByLabelText(ANSWER_TEXT)).toBeVisible();
    expect(screen.getByText('29 of 30 left')).toBeVisible();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('sends a suggested question with one tap', async () => {
    const { backend, user } = await renderAsk();

    await user.press(await screen.findByRole('button', { name: 'What moved most?' }));

    expect(backend.getRequests('POST /ask')[0]?.body).toEqual({ text: 'What moved most?' });
  });

  it('disables Send for a blank question', async () => {
    const { user } = await renderAsk();

    await user.type(screen.getByLabelText('Your question'), '  ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('counts characters and stops at 300', async () => {
    const { user } = await renderAsk();
    const input = screen.getByLabelText('Your question');
    fireEvent.changeText(input, 'a'.repeat(298));

    await user.type(input, 'bcd', { skipBlur: true });

    expect(screen.getByText('300/300')).toBeVisible();
  });

  it('shows the question as pending and sends no second one meanwhile', async () => {
    const { backend } = await renderAsk({ 'POST /ask': neverRespond });

    await sendQuestion('What is my total?');
    await sendQuestion('And in won?');

    expect(screen.getByLabelText('You asked: What is my total?')).toBeVisible();
    expect(screen.getByRole('progressbar', { name: 'Looking at your holdings…' })).toBeVisible();
    expect(backend.getRequests('POST /ask')).toHaveLength(1);
  });

  it('keeps waiting for an answer past the usual 8-second timeout', async () => {
    await renderAsk({ 'POST /ask': neverRespond });

    await sendQuestion('What is my total?');
    await advanceTime(20_000);

    expect(screen.getByRole('progressbar', { name: 'Looking at your holdings…' })).toBeVisible();
  });

  it('retries a failed question with the same text and idempotency key', async () => {
    const { backend, user } = await renderAsk({ 'POST /ask': refuse(500, 'server_error') });
    await sendQuestion('What is my total?');
    backend.respond('POST /ask', buildAnswer('What is my total?'));

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    const [first, second] = backend.getRequests('POST /ask');
    expect(await screen.findByLabelText(ANSWER_TEXT)).toBeVisible();
    expect(second?.body).toEqual({ text: 'What is my total?' });
    expect(second?.headers.get('Idempotency-Key')).toBe(first?.headers.get('Idempotency-Key'));
  });

  it('shows a question once when its response was lost and the thread has it', async () => {
    const { backend } = await renderAsk({ 'POST /ask': refuse(504, 'gateway_timeout') });
    await sendQuestion('What is my total?');
    backend.respond('GET /ask', { results: buildTurn('What is my total?'), next_cursor: null });

    act(() => backend.emit({ type: 'connected' }));

    expect(await screen.findByLabelText(ANSWER_TEXT)).toBeVisible();
    expect(screen.getAllByLabelText('You asked: What is my total?')).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('offers Retry when a repeat of an earlier question fails', async () => {
    await renderAsk({
      'GET /ask': { results: buildTurn('What is my total?'), next_cursor: null },
      'POST /ask': refuse(500, 'server_error'),
    });

    await sendQuestion('What is my total?');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('shows the reset time in the thread after a 429', async () => {
    const members = { limit: 30, reset_at: '2027-01-09T00:00:00-05:00' };
    await renderAsk({ 'POST /ask': refuse(429, 'question_limit_reached', members) });

    await sendQuestion('What is my total?');

    expect(screen.getByText(LIMIT_TEXT)).toBeVisible();
    expect(screen.getByLabelText('You asked: What is my total?')).toBeVisible();
    expect(screen.getByPlaceholderText('No questions left today')).toBeDisabled();
  });

  it('enables the input again at the reset time', async () => {
    const quota = buildAskQuota({ remaining: 0, reset_at: '2027-01-08T21:31:00Z' });
    await renderAsk({ 'GET /ask/quota': quota });
    await screen.findByText('0 of 30 left');

    await advanceTime(120_000);

    expect(screen.getByText('30 of 30 left')).toBeVisible();
    expect(screen.getByLabelText('Your question')).toBeEnabled();
  });

  it('keeps the thread and disables the input while offline', async () => {
    const thread = { results: buildTurn('What is my total?'), next_cursor: null };
    const { services } = await renderAsk({ 'GET /ask': thread });

    act(() => services.networkMonitor.setConnected(false));

    expect(await screen.findByLabelText(ANSWER_TEXT)).toBeVisible();
    expect(screen.getByPlaceholderText('Reconnect to ask')).toBeDisabled();
  });

  it('loads the thread after Retry when the first request fails', async () => {
    const { backend, user } = await renderAsk({ 'GET /ask': refuse(400, 'bad_request') });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    backend.respond('GET /ask', { results: buildTurn('What is my total?'), next_cursor: null });

    await user.press(retryButton);

    expect(await screen.findByLabelText(ANSWER_TEXT)).toBeVisible();
  });

  it('loads earlier questions at the end of the list', async () => {
    const backend = createFakeBackend();
    backend.respond('GET /ask', ({ query }) =>
      query.cursor
        ? { results: buildTurn('First question'), next_cursor: null }
        : { results: buildTurn('Second question'), next_cursor: 'page-2' },
    );
    await renderApp({ backend, tab: 'Ask' });

    fireEvent(await screen.findByLabelText('You asked: Second question'), 'endReached');

    expect(await screen.findByLabelText('You asked: First question')).toBeVisible();
  });

  it('shows a question with figure syntax as plain text', async () => {
    await renderAsk();

    await sendQuestion('[9%](figure:f1)');

    expect(screen.getByText('[9%](figure:f1)')).toBeVisible();
  });
});
