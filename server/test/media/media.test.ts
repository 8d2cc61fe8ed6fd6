import {randomUUID} from 'node:crypto';
import {LIMITS} from '@dinavaravu/domain';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createMemoryMediaStore} from '../../dev/memoryMediaStore';
import {addPhoto, createJpeg, uploadPhoto} from '../support/photos';
import {expectError, getBody} from '../support/responses';
import {dumpDatabase} from '../support/storage';
import {createTestBusiness} from '../support/testBusiness';
import {startTestServer} from '../support/testServer';

describe('POST /media', () => {
  test('returns a new key when the request names none', async () => {
    const {agent} = await createTestBusiness();
    const jpeg = await createJpeg();

    const {key} = await getBody(
      agent.post('/media').attach('file', jpeg, 'proof.jpg'),
    );

    expect(
      await getBody(
        agent.get(`/media/${key}`).expect('Content-Type', 'image/jpeg'),
      ),
    ).toEqual(jpeg);
  });

  test('stores concurrent copies of an upload once', async () => {
    const {server, agent} = await createTestBusiness();
    const key = randomUUID();

    await Promise.all([addPhoto(agent, key), addPhoto(agent, key)]);

    expect(dumpDatabase(server).media).toHaveLength(1);
  });

  test('writes no file for another photo under a used key', async () => {
    const files = new Map();
    const {agent} = await createTestBusiness(
      await startTestServer({mediaStore: createMemoryMediaStore(files)}),
    );
    const key = await addPhoto(agent);
    const filesBefore = new Map(files);

    await expectError(
      uploadPhoto(agent, await createJpeg(100), key),
      409,
      'immutable_conflict',
    );

    expect(files).toEqual(filesBefore);
  });

  test.each([
    ['text', () => Buffer.from('<html></html>')],
    [
      'a PNG',
      async () =>
        sharp(await createJpeg())
          .png()
          .toBuffer(),
    ],
    ['a truncated JPEG', async () => (await createJpeg()).subarray(0, 1000)],
    ['a JPEG above 4096 × 4096 pixels', () => createJpeg(4097, 4096)],
  ])('refuses %s', async (_name, createContent) => {
    const {agent} = await createTestBusiness();

    await expectError(
      uploadPhoto(agent, await createContent()),
      400,
      'invalid_image',
    );
  });

  test.each([
    [LIMITS.photoBytes, 200],
    [LIMITS.photoBytes + 1, 413],
  ])('answers a file of %i bytes with %i', async (byteCount, status) => {
    const {agent} = await createTestBusiness();

    await uploadPhoto(
      agent,
      Buffer.concat([await createJpeg()], byteCount),
    ).expect(status);
  });

  test('refuses a key that is not a UUID', async () => {
    const {agent} = await createTestBusiness();

    await expectError(
      uploadPhoto(agent, await createJpeg(), '../proof'),
      400,
      'invalid_request',
    );
  });

  test('refuses a request without a file', async () => {
    const {agent} = await createTestBusiness();

    await expectError(
      agent.post('/media').field('key', randomUUID()),
      400,
      'invalid_request',
    );
  });

  test('refuses a truncated multipart body', async () => {
    const {agent} = await createTestBusiness();

    await expectError(
      agent
        .post('/media')
        .type('multipart/form-data; boundary=x')
        .send('--x\r\nContent-Dis'),
      400,
      'invalid_request',
    );
  });
});

describe('GET /media/{key}', () => {
  test('returns a thumbnail of 240 pixels', async () => {
    const {agent, head} = await createTestBusiness();

    const thumbnail = await getBody(
      head.get(`/media/${await addPhoto(agent)}?size=thumbnail`),
    );

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      width: 240,
      height: 180,
    });
  });

  test('reports an unknown key', async () => {
    const {head} = await createTestBusiness();

    await expectError(head.get(`/media/${randomUUID()}`), 404, 'not_found');
  });

  test("hides an agent's proof from another agent", async () => {
    const {agent, addStaff} = await createTestBusiness();
    const otherAgent = await addStaff('agent');

    await expectError(
      otherAgent.get(`/media/${await addPhoto(agent)}`),
      404,
      'not_found',
    );
  });

  test("shows a customer's photo only to the agent of their line", async () => {
    const {agent, head, addCustomer, addStaff} = await createTestBusiness();
    const {photoKey} = await addCustomer({photoKey: await addPhoto(head)});
    const otherAgent = await addStaff('agent');

    await agent.get(`/media/${photoKey}`).expect(200);
    await otherAgent.get(`/media/${photoKey}`).expect(404);
  });
});
