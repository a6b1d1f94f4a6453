import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ZodError } from 'zod';
import { runExclusiveTransaction } from '../../database/run-exclusive-transaction.js';
import { type Replacement, replacePlaces } from '../replace-places.js';
import type { TagClassifier } from './classify-tags.js';
import { createPlaceRecord } from './create-place-record.js';
import { assertCompleteFile, assertDistinctSource, countRemovedPlaces } from './import-guards.js';
import { getSourceName, listSources, type PlaceSource, SOURCE_PREFIX } from './place-sources.js';
import { readFeatures } from './read-features.js';

export interface ImportOptions {
  classifyTags: TagClassifier;
  /** Overrides the source name that is derived from the file name. */
  source?: string;
  /** Allows an import to remove most of its source's places, or all of its areas. */
  force?: boolean;
  onProgress?: (path: string, passNumber: number, fraction: number) => void;
}

export interface ImportReport extends Replacement {
  source: string;
  removedCount: number;
  /** The number of matching elements whose geometry is not in the file. */
  unlocatedCount: number;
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
      const classification = classifyTags(feature.tags);
      const place = classification && createPlaceRecord(feature, classification);
      if (place) yield place;
      else unlocatedCount++;
    }
  }

  const replacement = await replacePlaces(manager, SOURCE_PREFIX + source, readPlaces());
  if (!force) assertCompleteFile(source, replacement);
  return { source, unlocatedCount, removedCount: countRemovedPlaces(replacement), ...replacement };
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
          const report = await importFile(manager, path, options);
          if (report.previousCounts.length === 0 && options.source === undefined) {
            assertDistinctSource(report.source, await listSources(manager, report.source), sources);
          }
          reports.push(report);
        } catch (error) {
          const message = `Cannot import ${path}: ${describeError(error)}. Nothing was changed.`;
          throw new Error(message, { cause: error });
        }
      }
      await manager.query('ANALYZE places');
      return reports;
    });
  }

  listSources(): Promise<PlaceSource[]> {
    return listSources(this.dataSource.manager);
  }

  /** Returns the number of places that `source` had. Those that another source has stay. */
  removeSource(source: string): Promise<number> {
    return runExclusiveTransaction(this.dataSource, 'import', async manager => {
      const removedCount = countRemovedPlaces(
        await replacePlaces(manager, SOURCE_PREFIX + source, []),
      );
      if (removedCount > 0) return removedCount;
      throw new Error(
        `There is no source "${source}". Run "npm run places:sources" for the names.`,
      );
    });
  }
}
