import { PbfReader } from 'pbf';
import type { OsmElement } from '../osm-element.js';
import { type BlockContext, DECODERS_BY_FIELD } from './decode-elements.js';

const DEFAULT_GRANULARITY = 100;
const NANODEGREES_PER_DEGREE = 1e9;
// A whole block of 8,000 ways would outlive the young generation, and double the heap.
const BATCH_SIZE = 200;

/** Returns the `required_features` of a HeaderBlock. */
export function decodeRequiredFeatures(data: Uint8Array): string[] {
  return new PbfReader(data).readFields<string[]>((field, features, reader) => {
    if (field === 4) features.push(reader.readString());
  }, []);
}

/** Yields the elements of a PrimitiveBlock in batches. */
export function* decodeDataBlock(data: Uint8Array): Generator<OsmElement[]> {
  const strings: string[] = [];
  const groups: Uint8Array[] = [];
  let [granularity, latOffset, lonOffset] = [DEFAULT_GRANULARITY, 0, 0];
  const block = new PbfReader(data);
  for (let field; (field = block.nextField());) {
    if (field === 1) block.readMessage(() => strings.push(block.readString()), undefined);
    else if (field === 2) groups.push(block.readBytes());
    else if (field === 17) granularity = block.readVarint();
    else if (field === 19) latOffset = block.readVarint(true);
    else if (field === 20) lonOffset = block.readVarint(true);
  }

  const context: BlockContext = {
    getString: (index = -1) => {
      const text = strings[index];
      if (text === undefined) throw new Error(`The string table has no index ${index}`);
      return text;
    },
    getPosition: (lat = NaN, lon = NaN) => ({
      lat: (latOffset + granularity * lat) / NANODEGREES_PER_DEGREE,
      lon: (lonOffset + granularity * lon) / NANODEGREES_PER_DEGREE,
    }),
  };
  const elements: OsmElement[] = [];
  for (const group of groups) {
    const reader = new PbfReader(group);
    for (let field; (field = reader.nextField());) {
      const decode = DECODERS_BY_FIELD[field];
      const messageElements = decode?.(reader, reader.readVarint() + reader.pos, context) ?? [];
      for (const element of messageElements) {
        if (elements.push(element) === BATCH_SIZE) yield elements.splice(0);
      }
    }
  }
  yield elements;
}
