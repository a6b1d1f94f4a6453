import { onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config/config.js';
import { createApp } from '../../src/create-app.js';
import { CITY_CENTRE } from './content-fixture.js';

export async function startApp(databaseUrl, environment = {}) {
  const app = await createApp(parseConfig({ DATABASE_URL: databaseUrl, ...environment }));
  onTestFinished(() => app.close());
  await app.init();
  return app;
}

export function requestNearby(app, body = {}, options = {}) {
  const payload = { ...CITY_CENTRE, radiusM: 150, ...body };
  return app.inject({ method: 'POST', url: '/places/nearby', payload, ...options });
}

export async function listNearbyPlaces(app, body) {
  return (await requestNearby(app, body)).json();
}
