import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseConfig } from '../src/config/config.js';

test('defaults to the local database in development', () => {
  expect(parseConfig({}).DATABASE_URL).toMatch(/^postgres:\/\/.+@localhost:5432\/earshot$/);
});

test('requires DATABASE_URL in production', () => {
  expect(() => parseConfig({ NODE_ENV: 'production', DATABASE_URL: '' })).toThrow('DATABASE_URL');
});

test('the values in .env.example are the defaults', () => {
  expect(parseConfig(parseEnv(readFileSync('.env.example', 'utf8')))).toEqual(parseConfig({}));
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/earshot'],
  ['DATABASE_URL', 'localhost'],
  ['DATABASE_URL', 'postgres://localhost'],
  ['DATABASE_URL', 'postgres:///earshot'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '10.0.0.1, everyone'],
  ['NEARBY_REQUESTS_PER_MINUTE', '0'],
  ['CONTENT_DIRECTORY', 'no-such-directory'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});
