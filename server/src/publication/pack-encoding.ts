import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Pack } from '../domain/pack.schema.js';
import type { PackEntity } from '../packs/pack.entity.js';

const MAX_PACK_BYTES = 20_000_000;

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** A restored database can repeat a version, so this hash leaves the version out. */
export function hashContent(pack: Pack): string {
  return hashText(JSON.stringify({ ...pack, version: 0, contentHash: '' }));
}

export function encodePack(pack: Pack) {
  const { code, version, contentHash } = pack;
  const json = JSON.stringify(pack);
  const sizeBytes = Buffer.byteLength(json);
  if (sizeBytes > MAX_PACK_BYTES) {
    throw new Error(`Pack "${code}" has ${sizeBytes} bytes; the limit is ${MAX_PACK_BYTES}.`);
  }
  const gzipBody = gzipSync(json, { level: 9 });
  return {
    code,
    version,
    contentHash,
    sizeBytes,
    textLength: json.length,
    bodyHash: hashText(json),
    gzipBody,
  };
}

/** Returns the stored pack as it was before linking. It may have an older schema. */
export function decodeCompiledPack({ gzipBody, sourceVenues }: PackEntity): Pack {
  return { ...(JSON.parse(gunzipSync(gzipBody).toString()) as Pack), venues: sourceVenues };
}
