import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { formatSummary } from '../../src/publication/format-report.js';
import {
  createCity,
  createPhrase,
  createScenario,
  createVenue,
  writeContent,
} from '../support/content-fixture.js';
import { setUpDatabase } from '../support/test-database.js';

const phrase = createPhrase('fr');
const PARIS = createCity({ flore: createVenue({ phrases: { first: phrase } }) });
const FILES = {
  'cities/paris.yaml': PARIS,
  'scenarios/winery.yaml': createScenario({
    first: phrase,
    second: { ...phrase, english: 'Other', target: 'Un thé' },
  }),
};

const database = setUpDatabase();

const publishChanges = files =>
  database.publisher.publishPacks(writeContent('fr', { ...FILES, ...files }));

beforeEach(async () => {
  await publishChanges({});
});

describe.each([
  [
    'a deleted scenario file',
    { 'scenarios/winery.yaml': null },
    'fr.winery',
    'scenario fr.winery and its phrases (2)',
  ],
  [
    'a renamed city file',
    { 'cities/paris.yaml': null, 'cities/lutece.yaml': PARIS },
    'fr.paris',
    'city fr.paris and its phrases (1)',
  ],
  [
    'a deleted venue',
    { 'cities/paris.yaml': createCity({}) },
    'fr.paris.flore',
    'venue fr.paris.flore and its phrases (1)',
  ],
  [
    'a file cut between two phrases',
    { 'scenarios/winery.yaml': createScenario({ first: phrase }) },
    'fr.winery.second',
    'phrase fr.winery.second',
  ],
])('%s', (_name, files, id, expectedLine) => {
  test('is refused, naming what would vanish', async () => {
    await expect(publishChanges(files)).rejects.toThrow(`lose:\n  ${expectedLine}\nRestore`);
  });

  test('is published once its id is withdrawn', async () => {
    const [report] = await publishChanges({ ...files, 'withdrawn.yaml': { [id]: 'Closed.' } });
    expect(report.outcome).toBe('published');
  });
});

test('a language whose directory has vanished stays published, and is reported', async () => {
  const directory = writeContent('it', {}, writeContent('fr', FILES));
  rmSync(join(directory, 'fr'), { recursive: true });
  const reports = await database.publisher.publishPacks(directory);
  expect(reports.map(formatSummary)).toContain(
    'fr: version 1 stays published, but the directory fr/ is missing',
  );
});
