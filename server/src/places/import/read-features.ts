import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { assembleFeatures } from './assemble-features.js';
import type { OsmFeature, TagFilter } from './osm-element.js';
import { createPbfReader, type ProgressListener } from './pbf/create-pbf-reader.js';
import { readGeoJson } from './read-geojson.js';
import { readOverpassJson } from './read-overpass-json.js';

const SIGNATURE_BYTES = 1024;
const PBF_SIGNATURE = /^.{6}OSMHeader/s;
const JSON_SIGNATURE = /^(\xef\xbb\xbf)?\s*\{/;
const UNSUPPORTED_FORMAT =
  'unsupported format; expected .osm.pbf, Overpass JSON or GeoJSON in UTF-8';

/* eslint-disable no-control-regex -- File signatures are bytes. */
const MESSAGES_BY_SIGNATURE: [RegExp, string][] = [
  [/^$/, 'the file is empty'],
  [/^\x1f\x8b/, 'the file is compressed with gzip; run "gunzip FILE" first'],
  [/^BZh/, 'the file is compressed with bzip2; run "bunzip2 FILE" first'],
  [/^\xfd7zXZ/, 'the file is compressed with xz; run "unxz FILE" first'],
  [/^PK\x03\x04/, 'the file is a ZIP archive; run "unzip FILE" first'],
  [/<osm\b/, 'OSM XML is not supported; convert it with "osmium cat FILE -o FILE.pbf"'],
  [
    /^\x1e|^\{.*"Feature".*\}\r?\n\{/,
    'a GeoJSON sequence is not supported; use "osmium export -f geojson"',
  ],
];
/* eslint-enable no-control-regex */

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
  onProgress: ProgressListener,
): AsyncGenerator<OsmFeature, void> {
  const signature = (await buffer(createReadStream(path, { end: SIGNATURE_BYTES }))).toString(
    'latin1',
  );
  if (PBF_SIGNATURE.test(signature)) {
    return yield* assembleFeatures(createPbfReader(path, onProgress), isRelevant);
  }
  const [, message] = MESSAGES_BY_SIGNATURE.find(([pattern]) => pattern.test(signature)) ?? [];
  if (message) throw new Error(message);

  const document = JSON_SIGNATURE.test(signature) ? await readJsonObject(path) : {};
  if ('elements' in document) return yield* readOverpassJson(document, isRelevant);
  if ('features' in document) return yield* readGeoJson(document, isRelevant);
  throw new Error(UNSUPPORTED_FORMAT);
}
