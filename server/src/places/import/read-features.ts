import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { assembleFeatures } from './assemble-features.js';
import type { OsmFeature, TagFilter } from './osm-element.js';
import { readGeoJson } from './read-geojson.js';
import { readOverpassJson } from './read-overpass-json.js';
import { readPbf } from './read-pbf.js';

const SIGNATURE_BYTES = 256;
const PBF_SIGNATURE = /^.{6}OSMHeader/s;
const SUPPORTED_FORMATS = 'expected .osm.pbf, Overpass JSON or Overpass turbo GeoJSON in UTF-8';

async function readJsonObject(path: string): Promise<object> {
  const json = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  try {
    return JSON.parse(json) as object;
  } catch (error) {
    throw new Error(`the JSON is truncated or invalid (${(error as Error).message})`, {
      cause: error,
    });
  }
}

/** Recognises the format by the file's content, since downloads often have a misleading name. */
export async function* readFeatures(
  path: string,
  isRelevant: TagFilter,
  onProgress: (passNumber: number, fraction: number) => void,
): AsyncGenerator<OsmFeature> {
  const signature = await text(createReadStream(path, { end: SIGNATURE_BYTES }));
  if (PBF_SIGNATURE.test(signature)) {
    let passCount = 0;
    return yield* assembleFeatures(() => {
      passCount++;
      return readPbf(path, fraction => onProgress(passCount, fraction));
    }, isRelevant);
  }
  if (signature === '') throw new Error('the file is empty');
  if (/<osm\b/.test(signature)) {
    throw new Error('OSM XML is not supported; convert it with "osmium cat FILE -o FILE.pbf"');
  }
  const document = signature.trimStart().startsWith('{') ? await readJsonObject(path) : {};
  if ('elements' in document) return yield* readOverpassJson(document, isRelevant);
  if ('features' in document) return yield* readGeoJson(document, isRelevant);
  throw new Error(`unsupported format; ${SUPPORTED_FORMATS}`);
}
