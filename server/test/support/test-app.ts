import { Test } from '@nestjs/testing';
import { onTestFinished, vi } from 'vitest';
import { AppModule } from '../../src/app.module.js';
import { configureApp, createAdapter } from '../../src/create-app.js';
import { CITY_CENTRE } from './content-fixture.js';

export async function startApp(databaseUrl, environment = {}) {
  const variables = { DATABASE_URL: databaseUrl, PLACES_DATABASE_URL: '', ...environment };
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
  const module = await Test.createTestingModule({ imports: [AppModule] }).compile();
  const app = await configureApp(module.createNestApplication(createAdapter(), { logger: false }));
  onTestFinished(() => app.close());
  return app.init();
}

export function requestNearby(app, body = {}, options = {}) {
  const payload = { ...CITY_CENTRE, radiusM: 150, ...body };
  return app.inject({ method: 'POST', url: '/places/nearby', payload, ...options });
}

export async function listNearbyPlaces(app, body) {
  return (await requestNearby(app, body)).json();
}
