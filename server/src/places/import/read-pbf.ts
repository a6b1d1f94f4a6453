import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement } from './osm-element.js';

interface PbfHeader {
  required_features: string[];
}

const CHUNK_BYTES = 256 * 1024;

/** Drives the parser by hand, because it throws synchronously, which a pipe would not catch. */
async function* decodeBlocks(path: string, onProgress: (fraction: number) => void) {
  const { size } = await stat(path);
  const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  const parser = new OSMTransform();
  try {
    for await (const chunk of file) {
      parser.write(chunk);
      while (parser.readableLength > 0) yield parser.read() as OsmElement[] | [PbfHeader];
      onProgress(file.bytesRead / size);
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new Error('the PBF data is truncated or corrupt; download the file again', {
      cause: error,
    });
  }
}

function isHeaderBlock(block: OsmElement[] | [PbfHeader]): block is [PbfHeader] {
  return block[0] !== undefined && 'required_features' in block[0];
}

export async function* readPbf(
  path: string,
  onProgress: (fraction: number) => void,
): AsyncGenerator<OsmElement[]> {
  for await (const block of decodeBlocks(path, onProgress)) {
    if (!isHeaderBlock(block)) yield block;
    else if (block[0].required_features.includes('HistoricalInformation')) {
      throw new Error('a history file is not supported; use an extract of the current data');
    }
  }
}
