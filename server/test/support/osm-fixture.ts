import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTagClassifier } from '../../src/places/import/classify-tags.js';
import { catalog, CITY_CENTRE, createTemporaryDirectory } from './content-fixture.js';

const METRES_PER_DEGREE = 111_195.08;

export const classifyTags = createTagClassifier(catalog);

/** Returns the position that many metres north and east of the city centre. */
export function getPosition(northM, eastM = 0) {
  const scale = Math.cos((CITY_CENTRE.lat * Math.PI) / 180);
  return {
    lat: CITY_CENTRE.lat + northM / METRES_PER_DEGREE,
    lon: CITY_CENTRE.lon + eastM / METRES_PER_DEGREE / scale,
  };
}

export function createNode(id, tags, position = CITY_CENTRE) {
  return { type: 'node', id, ...position, tags };
}

export function createCafes(count) {
  return Array.from({ length: count }, (_, index) =>
    createNode(index + 1, { amenity: 'cafe' }, getPosition(index)),
  );
}

/** A square around the city centre, as Overpass "out geom" writes it. */
export function createSquareWay(id, tags, halfSideM) {
  const geometry = [
    [1, 1],
    [1, -1],
    [-1, -1],
    [-1, 1],
    [1, 1],
  ].map(([north, east]) => getPosition(north * halfSideM, east * halfSideM));
  return { type: 'way', id, tags, geometry };
}

export function writeTemporaryFile(name, content) {
  const path = join(createTemporaryDirectory(), name);
  const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
  writeFileSync(path, isRaw ? content : JSON.stringify(content));
  return path;
}

export function importFiles({ importer }, paths, options = {}) {
  return importer.importFiles(paths, { classifyTags, ...options });
}

export function importElements(database, elements, options) {
  return importFiles(database, [writeTemporaryFile('city.json', { elements })], options);
}
