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
  /** The CRC-32 of `identity`. */
  checksum: number;
  gzip: Buffer;
  identity: Buffer;
}

@Injectable()
export class PacksService {
  private readonly bodiesByCode = new Map<LanguageCode, PackBody>();

  constructor(@InjectRepository(PackEntity) private readonly packs: Repository<PackEntity>) {}

  async listPacks(): Promise<PackIndexEntry[]> {
    const entries = await this.packs
      .find({ select: { code: true, version: true, sizeBytes: true, textLength: true } })
      .catch(throwServiceUnavailable);
    return languageCodeSchema.options.flatMap(code => entries.filter(entry => entry.code === code));
  }

  /** Reads only the hash for each request, so every replica serves a publication at once. */
  async getPackBody(code: LanguageCode): Promise<PackBody> {
    const pack = await this.packs
      .findOne({ select: { code: true, bodyHash: true }, where: { code } })
      .catch(throwServiceUnavailable);
    if (!pack) throw new NotFoundException(`Pack "${code}" is not published.`);

    const cachedBody = this.bodiesByCode.get(code);
    return cachedBody?.hash === pack.bodyHash ? cachedBody : this.loadPackBody(code);
  }

  private async loadPackBody(code: LanguageCode): Promise<PackBody> {
    const { bodyHash, gzipBody } = await this.packs
      .findOneByOrFail({ code })
      .catch(throwServiceUnavailable);
    // A gzip stream ends with the CRC-32 and the length of its input, 4 bytes each.
    const checksum = gzipBody.readUInt32LE(gzipBody.length - 8);
    const body = { hash: bodyHash, checksum, gzip: gzipBody, identity: gunzipSync(gzipBody) };
    this.bodiesByCode.set(code, body);
    return body;
  }
}
