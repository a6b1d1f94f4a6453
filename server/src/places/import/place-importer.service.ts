import { basename } from 'node:path';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ZodError } from 'zod';
import { runExclusiveTransaction } from '../../database/run-exclusive-transaction.js';
import { type Replacement, replacePlaces } from '../replace-places.js';
import type { TagClassifier } from './classify-tags.js';
import { createPlaceRecord } from './create-place-record.js';
import { readFeatures } from './read-features.js';

// Below this count, losing half of a source is an ordinary update.
const MIN_SUSPICIOUS_REMOVAL_COUNT = 10;

export interface ImportOptions {
  classifyTags: TagClassifier;
  /** Overrides the source name that is derived from the file name. */
  source?: string;
  /** Allows an import to remove more than half of its source's places. */
  force?: boolean;
  onProgress?: (path: string, passNumber: number, fraction: number) => void;
}

export interface ImportReport extends Replacement {
  source: string;
  /** The number of matching elements whose geometry is not in the file. */
  unlocatedCount: number;
}

/** `france-latest.osm.pbf` and `france-270110.osm.pbf` are both the source `france`. */
export function getSourceName(path: string): string {
  return basename(path).replace(/(-latest|-\d{6})?(\.(osm|pbf|json|geojson))*$/i, '');
}

function describeError(error: unknown): string {
  const issue = error instanceof ZodError ? error.issues[0] : undefined;
  if (issue) return `${issue.path.join('.')}: ${issue.message}`;
  return error instanceof Error ? error.message : String(error);
}

async function importFile(
  manager: EntityManager,
  path: string,
  { classifyTags, source = getSourceName(path), force, onProgress }: ImportOptions,
): Promise<ImportReport> {
  let unlocatedCount = 0;
  async function* readPlaces() {
    const features = readFeatures(
      path,
      tags => classifyTags(tags) !== undefined,
      (passNumber, fraction) => onProgress?.(path, passNumber, fraction),
    );
    for await (const feature of features) {
      const category = classifyTags(feature.tags);
      const place = category && createPlaceRecord(feature, category);
      if (place) yield place;
      else unlocatedCount++;
    }
  }

  const replacement = await replacePlaces(manager, `import/${source}`, readPlaces());
  const { countsByCategory, previousCount, removedCount } = replacement;
  if (countsByCategory.length === 0 && !force) {
    throw new Error('no element has both a position and a tag from scenarios.yaml');
  }
  if (removedCount >= MIN_SUSPICIOUS_REMOVAL_COUNT && removedCount > previousCount / 2 && !force) {
    throw new Error(
      `it lacks ${removedCount} of the ${previousCount} places of source "${source}"; ` +
        'pass --source NAME if it covers another area, or --force to remove them',
    );
  }
  return { source, unlocatedCount, ...replacement };
}

@Injectable()
export class PlaceImporter {
  constructor(private readonly dataSource: DataSource) {}

  /** Imports all `paths` in one transaction: on any error, nothing changes. */
  async importFiles(paths: string[], options: ImportOptions): Promise<ImportReport[]> {
    const sources = paths.map(path => options.source ?? getSourceName(path));
    const repeatedSource = sources.find((source, index) => sources.indexOf(source) !== index);
    if (repeatedSource !== undefined) {
      throw new Error(`Several files are the source "${repeatedSource}"; each needs its own name.`);
    }

    return runExclusiveTransaction(this.dataSource, 'import', async manager => {
      const reports: ImportReport[] = [];
      for (const path of paths) {
        try {
          reports.push(await importFile(manager, path, options));
        } catch (error) {
          const message = `Cannot import ${path}: ${describeError(error)}. Nothing was changed.`;
          throw new Error(message, { cause: error });
        }
      }
      await manager.query('ANALYZE places');
      return reports;
    });
  }
}
