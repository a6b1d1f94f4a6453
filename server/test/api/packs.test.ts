import { gunzipSync } from 'node:zlib';
import { getRepositoryToken } from '@nestjs/typeorm';
import { beforeEach, expect, test, vi } from 'vitest';
import { packSchema } from '../../src/domain/pack.schema.js';
import { PackEntity } from '../../src/packs/pack.entity.js';
import { createCity, createVenue, writeContent } from '../support/content-fixture.js';
import { startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

const database = setUpDatabase();
let app;

const getFrenchPack = headers => app.inject({ url: '/packs/fr.json', headers });

beforeEach(async () => {
  await database.publisher.publishPacks(writeContent('fr'));
  app = await startApp(database.url);
});

test('the index describes the uncompressed body', async () => {
  const { rawPayload, body } = await getFrenchPack();
  expect((await app.inject({ url: '/packs/index.json' })).json()).toEqual([
    {
      code: 'fr',
      placeIndexes: [],
      version: 1,
      contentHash: JSON.parse(body).contentHash,
      sizeBytes: rawPayload.length,
      textLength: body.length,
    },
  ]);
});

test('a pack matches its schema', async () => {
  const pack = (await getFrenchPack()).json();
  expect(packSchema.parse(pack)).toEqual(pack);
});

test('a client that accepts gzip gets the same pack compressed', async () => {
  const response = await getFrenchPack({ 'accept-encoding': 'br, gzip' });
  expect(response.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(response.rawPayload).toString()).toBe((await getFrenchPack()).body);
});

test('a client that refuses gzip gets plain JSON', async () => {
  expect((await getFrenchPack({ 'accept-encoding': 'gzip;q=0' })).json().code).toBe('fr');
});

test('caches must revalidate a pack for each encoding', async () => {
  const { headers } = await getFrenchPack();
  expect(headers).toMatchObject({ 'cache-control': 'no-cache', vary: 'Accept-Encoding' });
});

test('the current ETag gets 304', async () => {
  const { etag } = (await getFrenchPack()).headers;
  expect(await getFrenchPack({ 'if-none-match': etag })).toMatchObject({
    statusCode: 304,
    body: '',
  });
});

test('a running server answers an old ETag with the new version', async () => {
  const { etag } = (await getFrenchPack()).headers;
  const files = { 'cities/paris.yaml': createCity({ flore: createVenue() }) };
  await database.publisher.publishPacks(writeContent('fr', files));
  expect((await getFrenchPack({ 'if-none-match': etag })).json().version).toBe(2);
});

test('the body is read from the database only once', async () => {
  const { body } = await getFrenchPack();
  await database.dataSource.query("UPDATE packs SET gzip_body = ''");
  expect((await getFrenchPack()).body).toBe(body);
});

test('simultaneous first requests share one read of the body', async () => {
  const readBody = vi.spyOn(app.get(getRepositoryToken(PackEntity)), 'findOneOrFail');
  await Promise.all(Array.from({ length: 30 }, () => getFrenchPack()));
  expect(readBody).toHaveBeenCalledOnce();
});

test('a failed read of the body is not cached', async () => {
  const repository = app.get(getRepositoryToken(PackEntity));
  vi.spyOn(repository, 'findOneOrFail').mockRejectedValueOnce(new Error('Connection terminated'));
  await getFrenchPack();
  expect((await getFrenchPack()).statusCode).toBe(200);
});

test('an unpublished language gets 404', async () => {
  expect((await app.inject({ url: '/packs/it.json' })).statusCode).toBe(404);
});

test('an unknown language gets 400 naming the parameter', async () => {
  const error = (await app.inject({ url: '/packs/xx.json' })).json();
  expect(error).toEqual({ statusCode: 400, message: expect.stringMatching(/^code: /) });
});
