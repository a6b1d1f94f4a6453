import { gunzipSync } from 'node:zlib';
import { Injectable, NotFoundException } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Repository } from 'typeorm';
import { throwServiceUnavailable } from '../database/database-errors.js';
import type { PackIndexEntry } from './pack-index.schema.js';
import { PackEntity } from './pack.entity.js';
import { type LanguageCode, languageCodeSchema } from '../domain/pack.schema.js';

export interface PackBody {
  hash: string;
  gzip: Buffer;
  identity: Buffer;
}

@Injectable()
export class PacksService {
  private readonly bodiesByCode = new Map<
    LanguageCode,
    { hash: string; body: Promise<PackBody> }
  >();

  constructor(@InjectRepository(PackEntity) private readonly packs: Repository<PackEntity>) {}

  async listPacks(): Promise<PackIndexEntry[]> {
    const entries = await this.packs
      .find({
        select: {
          code: true,
          version: true,
          contentHash: true,
          sizeBytes: true,
          textLength: true,
          placeIndexes: true,
        },
      })
      .catch(throwServiceUnavailable);
    return languageCodeSchema.options.flatMap(code => entries.filter(entry => entry.code === code));
  }

  /** Reads only the hash for each request, so every replica serves a publication at once. */
  async getPackBody(code: LanguageCode): Promise<PackBody> {
    const pack = await this.packs
      .findOne({ select: { code: true, bodyHash: true }, where: { code } })
      .catch(throwServiceUnavailable);
    if (!pack) throw new NotFoundException(`Pack "${code}" is not published.`);

    const cached = this.bodiesByCode.get(code);
    if (cached?.hash === pack.bodyHash) return cached.body;

    // The cache holds the promise, so that simultaneous requests share one read.
    const body = this.loadPackBody(code);
    this.bodiesByCode.set(code, { hash: pack.bodyHash, body });
    body.catch(() => this.bodiesByCode.delete(code));
    return body;
  }

  private async loadPackBody(code: LanguageCode): Promise<PackBody> {
    const { bodyHash, gzipBody } = await this.packs
      .findOneOrFail({ select: { code: true, bodyHash: true, gzipBody: true }, where: { code } })
      .catch(throwServiceUnavailable);
    return { hash: bodyHash, gzip: gzipBody, identity: gunzipSync(gzipBody) };
  }
}
