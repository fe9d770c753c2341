import { describe, expect, it, vi } from 'vitest';
import { createTranslator } from '../src/modules/translation/index.js';
import { createModelClient, MAX_CONCURRENT_REQUESTS } from '../src/modules/translation/model-client.js';
import { createModelTranslator } from '../src/modules/translation/model-translator.js';
import { sendCompletion, startModelServer } from './support/model-server.js';

const NAME = '명동칼국수';
const RULES_RESULT = { text: 'Myeongdong Kalguksu', origin: 'rules' };
const LONG_TIMEOUTS_MS = { name: 30_000, query: 30_000, text: 30_000 };
const SHORT_TIMEOUTS_MS = { name: 50, query: 50, text: 50 };
const WAIT_OPTIONS = { timeout: 20_000 };

async function setUpTranslator(
  respond: Parameters<typeof startModelServer>[0],
  timeoutsMs = LONG_TIMEOUTS_MS,
) {
  const { baseUrl, requests } = await startModelServer(respond);
  const logger = { warn: vi.fn() };
  const client = createModelClient({ baseUrl, model: 'test-model', apiKey: 'test-key' }, logger);
  return { translator: createModelTranslator(client, timeoutsMs), requests, logger };
}

function setUpReply(content: unknown) {
  return setUpTranslator((response) => sendCompletion(response, content));
}

describe('createTranslator', () => {
  it('offers no text translation or query parsing without a model', () => {
    const translator = createTranslator(undefined, { warn: vi.fn() });
    expect(Object.keys(translator)).toEqual(['preferredOrigin', 'translate']);
  });

  it('uses the configured endpoint', async () => {
    const { baseUrl } = await startModelServer((response) =>
      sendCompletion(response, { translation: 'Noodles' }),
    );
    const translator = createTranslator({ baseUrl: `${baseUrl}/` }, { warn: vi.fn() });
    expect(await translator.translate(NAME, 'en')).toEqual({ text: 'Noodles', origin: 'model' });
  });
});

describe('names', () => {
  it('sends the key and the model, with the name as data', async () => {
    const { translator, requests } = await setUpReply({ translation: 'Noodles' });
    await translator.translate(NAME, 'en', 'KR');
    const content = JSON.stringify({ name: NAME, countryCode: 'KR', targetLanguage: 'English' });
    expect(requests[0]).toMatchObject({
      request: { url: '/v1/chat/completions', headers: { authorization: 'Bearer test-key' } },
      body: { model: 'test-model', messages: [{ role: 'system' }, { role: 'user', content }] },
    });
  });

  it("sends no request for a name in the reader's language", async () => {
    const { translator, requests } = await setUpReply({ translation: '국수' });
    await translator.translate(NAME, 'ko');
    expect(requests).toEqual([]);
  });

  it.each([
    ['prose', 'Sure! Here is the translation.'],
    ['another field', { name: 'Noodles' }],
    ['an empty translation', { translation: ' ' }],
    ['the wrong script', { translation: NAME }],
    ['several lines', { translation: 'Noodles\nA famous shop.' }],
    ['a null character', { translation: 'Noo\u0000dles' }],
    ['an unpaired surrogate', { translation: 'Noodles \ud83c' }],
    ['a link', { translation: 'Visit https://example.com' }],
    ['an overlong translation', { translation: 'Noodles '.repeat(50) }],
  ])('falls back to the rules when the reply has %s', async (_description, content) => {
    const { translator } = await setUpReply(content);
    expect(await translator.translate(NAME, 'en')).toEqual(RULES_RESULT);
  });

  it.each([
    ['status 500', (response) => response.writeHead(500).end()],
    ['status 429', (response) => response.writeHead(429).end()],
    ['an HTML page', (response) => response.end('<html></html>')],
    ['no choices', (response) => response.end('{"choices":[]}')],
    ['a closed connection', (response) => response.destroy()],
  ])('falls back to the rules after %s', async (_description, respond) => {
    const { translator } = await setUpTranslator(respond);
    expect(await translator.translate(NAME, 'en')).toEqual(RULES_RESULT);
  });

  it.each([
    ['never answers', () => {}],
    ['stalls inside the body', (response) => response.write('{"choices":')],
  ])('falls back to the rules when the endpoint %s', async (_description, respond) => {
    const { translator } = await setUpTranslator(respond, SHORT_TIMEOUTS_MS);
    expect(await translator.translate(NAME, 'en')).toEqual(RULES_RESULT);
  });
});

describe('load on the endpoint', () => {
  it('sends no request during the Retry-After period of a 429', async () => {
    const { translator, requests } = await setUpTranslator((response) =>
      response.writeHead(429, { 'retry-after': '120' }).end(),
    );
    await translator.translate(NAME, 'en');
    await translator.translate(NAME, 'ja');
    expect(requests).toHaveLength(1);
  });

  it('sends requests again after the Retry-After period', async ({ onTestFinished }) => {
    const { translator, requests } = await setUpTranslator((response) =>
      response.writeHead(429, { 'retry-after': '120' }).end(),
    );
    await translator.translate(NAME, 'en');
    vi.setSystemTime(Date.now() + 121_000);
    onTestFinished(() => void vi.useRealTimers());
    await translator.translate(NAME, 'ja');
    expect(requests).toHaveLength(2);
  });

  it('queues requests past the concurrency limit, and sends a search before waiting names', async () => {
    const { translator, requests } = await setUpTranslator(() => {});
    for (let index = 0; index < MAX_CONCURRENT_REQUESTS + 2; index++) void translator.translate(NAME, 'en');
    void translator.parseQuery('something warm');
    await vi.waitFor(() => expect(requests).toHaveLength(MAX_CONCURRENT_REQUESTS), WAIT_OPTIONS);

    sendCompletion(requests[0].response, { translation: 'Noodles' });

    await vi.waitFor(() => expect(requests).toHaveLength(MAX_CONCURRENT_REQUESTS + 1), WAIT_OPTIONS);
    expect(JSON.stringify(requests.at(-1).body)).toContain('something warm');
  });
});

describe('parseQuery', () => {
  it('returns the search terms and nothing else', async () => {
    const terms = { dishWords: ['hangover soup'], area: 'Hongdae', diet: null, nameWords: [] };
    const { translator } = await setUpReply({ ...terms, results: [{ name: 'Invented Diner' }] });
    expect(await translator.parseQuery('hangover cure around Hongdae')).toEqual(terms);
  });

  it('drops name words that the query does not contain', async () => {
    const { translator } = await setUpReply({ nameWords: ['Kyoja', 'Invented'] });
    expect(await translator.parseQuery('that kyoja shop')).toMatchObject({ nameWords: ['Kyoja'] });
  });

  it('returns null for an unknown diet', async () => {
    const { translator } = await setUpReply({ diet: 'keto' });
    expect(await translator.parseQuery('low carb')).toBeNull();
  });

  it('returns null on a timeout', async () => {
    const { translator } = await setUpTranslator(() => {}, SHORT_TIMEOUTS_MS);
    expect(await translator.parseQuery('something warm')).toBeNull();
  });
});

describe('translateText', () => {
  it('keeps line breaks and emoji', async () => {
    const { translator } = await setUpReply({ translation: 'Rich broth 🍜\nLong queue' });
    expect(await translator.translateText('국물이 진해요 🍜\n줄이 길어요', 'en')).toBe(
      'Rich broth 🍜\nLong queue',
    );
  });

  it('keeps the text of a malformed reply out of the log', async () => {
    const { translator, logger } = await setUpReply('Secret dinner');
    await translator.translateText('비밀 저녁', 'en');
    expect(logger.warn.mock.calls).toEqual([[{ reason: 'the reply is not JSON' }, expect.any(String)]]);
  });
});
