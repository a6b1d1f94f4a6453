import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { compilePack } from '../content/compile-pack.js';
import {
  CONTENT_DIRECTORY,
  listLanguageCodes,
  loadLanguageSource,
} from '../content/source/load-source.js';
import { runExclusiveTransaction } from '../database/run-exclusive-transaction.js';
import { listBundledPlaces } from './linking/list-bundled-places.js';
import { applyLink, linkVenues } from './linking/link-venues.js';
import type { VenueLink } from './linking/select-place.js';
import { replacePlaces } from '../places/replace-places.js';
import { PackEntity } from '../packs/pack.entity.js';
import type { LanguageCode, Pack } from '../domain/pack.schema.js';
import { hashSource } from './hash-source.js';

const MAX_PACK_BYTES = 20_000_000;

export interface PublicationReport {
  code: LanguageCode;
  version: number;
  isChanged: boolean;
  links: VenueLink[];
}

function hashBody(json: string): string {
  return createHash('sha256').update(json).digest('base64url');
}

function restoreCompiledPack({ gzipBody, sourceVenues }: PackEntity): Pack {
  return { ...(JSON.parse(gunzipSync(gzipBody).toString()) as Pack), venues: sourceVenues };
}

function encodePack(pack: Pack) {
  const json = JSON.stringify(pack);
  const sizeBytes = Buffer.byteLength(json);
  if (sizeBytes > MAX_PACK_BYTES) {
    throw new Error(`Pack "${pack.code}" has ${sizeBytes} bytes; the limit is ${MAX_PACK_BYTES}.`);
  }
  const gzipBody = gzipSync(json, { level: 9 });
  return { sizeBytes, textLength: json.length, bodyHash: hashBody(json), gzipBody };
}

async function publishPack(
  manager: EntityManager,
  code: LanguageCode,
  contentDirectory: string,
): Promise<PublicationReport> {
  const stored = await manager.findOneBy(PackEntity, { code });
  const sourceHash = hashSource(code, contentDirectory);
  const compiledPack =
    stored?.sourceHash === sourceHash
      ? restoreCompiledPack(stored)
      : compilePack(loadLanguageSource(code, contentDirectory));

  const links = await linkVenues(manager, compiledPack);
  await replacePlaces(manager, `content/${code}`, listBundledPlaces(compiledPack, links));

  const pack = { ...compiledPack, version: stored?.version ?? 0, venues: links.map(applyLink) };
  const isChanged = hashBody(JSON.stringify(pack)) !== stored?.bodyHash;
  const version = isChanged ? pack.version + 1 : pack.version;
  const source = { sourceHash, sourceVenues: compiledPack.venues };
  if (isChanged) {
    const row = { code, version, ...source, ...encodePack({ ...pack, version }) };
    await manager.upsert(PackEntity, row, ['code']);
  } else {
    await manager.update(PackEntity, { code }, source);
  }
  return { code, version, isChanged, links };
}

@Injectable()
export class PackPublisher {
  constructor(private readonly dataSource: DataSource) {}

  /** Publishes every language in one transaction, so invalid content changes nothing. */
  async publishPacks(contentDirectory = CONTENT_DIRECTORY): Promise<PublicationReport[]> {
    const codes = listLanguageCodes(contentDirectory);
    if (codes.length === 0) throw new Error(`${contentDirectory} contains no language directory.`);

    return runExclusiveTransaction(this.dataSource, 'publication', async manager => {
      const reports: PublicationReport[] = [];
      for (const code of codes) reports.push(await publishPack(manager, code, contentDirectory));
      return reports;
    });
  }
}
