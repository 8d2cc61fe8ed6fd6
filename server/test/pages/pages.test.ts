import {DELETION_NOTICE, PRIVACY_NOTICE} from '@dinavaravu/domain';
import {expect, test} from 'vitest';
import {createDevDependencies} from '../../dev/createDevDependencies';
import {startTestServer} from '../support/testServer';

test.each([
  ['/privacy', PRIVACY_NOTICE.en],
  ['/privacy?lang=ta', PRIVACY_NOTICE.ta],
  ['/account-deletion?lang=fr', DELETION_NOTICE.en],
  ['/account-deletion?lang=ta', DELETION_NOTICE.ta],
])(
  '%s shows every paragraph of its notice without a token',
  async (path, notice) => {
    const {anonymous} = await startTestServer();

    const {text} = await anonymous
      .get(path)
      .expect('Content-Type', /html/)
      .expect(200);

    for (const paragraph of notice.sections.flatMap(
      section => section.paragraphs,
    )) {
      expect(text).toContain(paragraph);
    }
  },
);

test("a page defaults to the browser's language", async () => {
  const {anonymous} = await startTestServer();

  const {text} = await anonymous
    .get('/privacy')
    .set('Accept-Language', 'ta-IN,en;q=0.5');

  expect(text).toContain('<html lang="ta">');
});

test.each([
  ['/privacy', true],
  ['/account-deletion', true],
  ['/health', false],
])('%s has a content security policy: %s', async (path, expected) => {
  const {anonymous} = await startTestServer();

  const {headers} = await anonymous.get(path).expect(200);

  expect('content-security-policy' in headers).toBe(expected);
});

test('the support contact stays text', async () => {
  const {config, db} = createDevDependencies();
  const {anonymous} = await startTestServer({
    db,
    config: {...config, supportContact: 'Help <help@example.com>'},
  });

  const {text} = await anonymous.get('/account-deletion');

  expect(text).toContain('Help &#60;help@example.com&#62;');
});

test('each font of a page is served', async () => {
  const {anonymous} = await startTestServer();
  const {text} = await anonymous.get('/privacy');

  const responses = await Promise.all(
    [...text.matchAll(/url\((.+?)\)/g)].map(([, path]) =>
      anonymous.get(`/${path}`),
    ),
  );

  expect(responses.map(({type}) => type)).toEqual(['font/ttf', 'font/ttf']);
});
