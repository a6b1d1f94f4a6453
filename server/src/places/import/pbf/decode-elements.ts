import type { PbfReader } from 'pbf';
import type { Position } from '../../../domain/distance.js';
import type { OsmTags } from '../../../domain/osm-tags.js';
import type { OsmElement } from '../osm-element.js';

export interface BlockContext {
  getString: (index?: number) => string;
  getPosition: (lat?: number, lon?: number) => Position;
}

/** Decodes the message of osmformat.proto that ends at offset `end`. */
type Decoder = (reader: PbfReader, end: number, context: BlockContext) => OsmElement[];

type Encoding = 'int' | 'sint' | 'deltaSint';

const MEMBER_TYPES = ['node', 'way', 'relation'];

/** Returns the values of each field in `encodings`, by field number. */
function readIntegerFields(
  reader: PbfReader,
  end: number,
  encodings: Partial<Record<number, Encoding>>,
) {
  const valuesByField: (number[] | undefined)[] = [];
  for (let field; (field = reader.nextField(end));) {
    const encoding = encodings[field];
    if (encoding === 'int') reader.readPackedVarint((valuesByField[field] ??= []), true);
    else if (encoding) reader.readPackedSVarint((valuesByField[field] ??= []));
  }
  return valuesByField.map((values, field) => {
    let sum = 0;
    return encodings[field] === 'deltaSint' ? values?.map(delta => (sum += delta)) : values;
  });
}

function decodeTags({ getString }: BlockContext, keys?: number[], values: number[] = []) {
  return (
    keys && Object.fromEntries(keys.map((key, index) => [getString(key), getString(values[index])]))
  );
}

const decodeNode: Decoder = (reader, end, context) => {
  const encodings = { 1: 'sint', 2: 'int', 3: 'int', 8: 'sint', 9: 'sint' } as const;
  const {
    1: [id = 0] = [],
    2: keys,
    3: values,
    8: lats,
    9: lons,
  } = readIntegerFields(reader, end, encodings);
  const position = context.getPosition(lats?.[0], lons?.[0]);
  return [{ type: 'node', id, tags: decodeTags(context, keys, values), ...position }];
};

const decodeDenseNodes: Decoder = (reader, end, { getString, getPosition }) => {
  const encodings = { 1: 'deltaSint', 8: 'deltaSint', 9: 'deltaSint', 10: 'int' } as const;
  const {
    1: ids = [],
    8: lats,
    9: lons,
    10: keysAndValues = [],
  } = readIntegerFields(reader, end, encodings);
  let tagIndex = 0;
  return ids.map((id, index) => {
    let tags: OsmTags | undefined;
    // A zero ends the tags of each node.
    for (let key; (key = keysAndValues[tagIndex++]);) {
      (tags ??= {})[getString(key)] = getString(keysAndValues[tagIndex++]);
    }
    const { lat, lon } = getPosition(lats?.[index], lons?.[index]);
    return { type: 'node', id, tags, lat, lon };
  });
};

const decodeWay: Decoder = (reader, end, context) => {
  const encodings = {
    1: 'int',
    2: 'int',
    3: 'int',
    8: 'deltaSint',
    9: 'deltaSint',
    10: 'deltaSint',
  } as const;
  const {
    1: [id = 0] = [],
    2: keys,
    3: values,
    8: refs = [],
    9: lats,
    10: lons,
  } = readIntegerFields(reader, end, encodings);
  // osmium writes a latitude above 90 for a node that it did not find.
  const positions = lats
    ?.map((lat, index) => context.getPosition(lat, lons?.[index]))
    .filter(({ lat }) => Math.abs(lat) <= 90);
  return [{ type: 'way', id, tags: decodeTags(context, keys, values), refs, positions }];
};

const decodeRelation: Decoder = (reader, end, context) => {
  const encodings = { 1: 'int', 2: 'int', 3: 'int', 8: 'int', 9: 'deltaSint', 10: 'int' } as const;
  const {
    1: [id = 0] = [],
    2: keys,
    3: values,
    8: roles,
    9: refs = [],
    10: types = [],
  } = readIntegerFields(reader, end, encodings);
  const members = refs.map((ref, index) => ({
    type: MEMBER_TYPES[types[index] ?? -1] ?? '',
    ref,
    role: context.getString(roles?.[index]),
  }));
  return [{ type: 'relation', id, tags: decodeTags(context, keys, values), members }];
};

/** The fields of a PrimitiveGroup. */
export const DECODERS_BY_FIELD: Partial<Record<number, Decoder>> = {
  1: decodeNode,
  2: decodeDenseNodes,
  3: decodeWay,
  4: decodeRelation,
};
