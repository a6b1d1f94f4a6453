import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, Not } from 'typeorm';
import { compilePack } from '../content/compile-pack.js';
import type { ScenarioCatalog } from '../content/schemas/catalog.schema.js';
import {
  CONTENT_DIRECTORY,
  listLanguageCodes,
  loadLanguageSource,
  loadScenarioCatalog,
} from '../content/source/load-source.js';
import { runExclusiveTransaction } from '../database/run-exclusive-transaction.js';
import type { LanguageCode, Pack } from '../domain/pack.schema.js';
import { PackEntity } from '../packs/pack.entity.js';
import { replacePlaces } from '../places/replace-places.js';
import { assertNothingLost } from './assert-nothing-lost.js';
import { hashSource } from './hash-source.js';
import { applyLink, linkVenues } from './linking/link-venues.js';
import { listBundledPlaces } from './linking/list-bundled-places.js';
import type { VenueLink } from './linking/select-place.js';
import { decodeCompiledPack, encodePack, hashContent } from './pack-encoding.js';
import { publishPlaceIndexes } from './publish-place-indexes.js';

export interface PublicationReport {
  code: LanguageCode;
  version: number;
  /** A pack is `kept` as it is when its language's directory is missing. */
  outcome: 'published' | 'unchanged' | 'kept';
  links: VenueLink[];
}

function compileSuccessor(
  code: LanguageCode,
  contentDirectory: string,
  stored: PackEntity | null,
): Pack {
  const source = loadLanguageSource(code, contentDirectory);
  const pack = compilePack(source);
  if (stored) assertNothingLost(decodeCompiledPack(stored), pack, source.withdrawnIds);
  return pack;
}

async function publishPack(
  manager: EntityManager,
  code: LanguageCode,
  contentDirectory: string,
  catalog: ScenarioCatalog,
): Promise<PublicationReport> {
  const stored = await manager.findOneBy(PackEntity, { code });
  const sourceHash = hashSource(code, contentDirectory);
  const compiledPack =
    stored?.sourceHash === sourceHash
      ? decodeCompiledPack(stored)
      : compileSuccessor(code, contentDirectory, stored);

  const links = await linkVenues(manager, compiledPack, catalog);
  await replacePlaces(manager, `content/${code}`, listBundledPlaces(compiledPack, links));

  const pack = { ...compiledPack, venues: links.map(applyLink) };
  const contentHash = hashContent(pack);
  const source = { sourceHash, sourceVenues: compiledPack.venues };
  if (stored?.contentHash === contentHash) {
    await manager.update(PackEntity, { code }, source);
    return { code, version: stored.version, outcome: 'unchanged', links };
  }
  const version = (stored?.version ?? 0) + 1;
  const row = { ...source, ...encodePack({ ...pack, version, contentHash }) };
  await manager.upsert(PackEntity, row, ['code']);
  return { code, version, outcome: 'published', links };
}

@Injectable()
export class PackPublisher {
  constructor(private readonly dataSource: DataSource) {}

  /** Publishes every language in one transaction, so invalid content changes nothing. */
  async publishPacks(contentDirectory = CONTENT_DIRECTORY): Promise<PublicationReport[]> {
    const codes = listLanguageCodes(contentDirectory);
    if (codes.length === 0) throw new Error(`${contentDirectory} contains no language directory.`);

    const catalog = loadScenarioCatalog(contentDirectory);
    return runExclusiveTransaction(this.dataSource, 'publication', async manager => {
      const reports: PublicationReport[] = [];
      for (const code of codes)
        reports.push(await publishPack(manager, code, contentDirectory, catalog));
      const keptPacks = await manager.find(PackEntity, {
        select: { code: true, version: true },
        where: { code: Not(In(codes)) },
      });
      for (const { code, version } of keptPacks)
        reports.push({ code, version, outcome: 'kept', links: [] });
      await publishPlaceIndexes(manager);
      return reports;
    });
  }
}
