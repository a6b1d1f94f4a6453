import { open } from 'node:fs/promises';
import type { ElementReader, ElementType } from '../osm-element.js';
import { decodeDataBlock, decodeRequiredFeatures } from './decode-block.js';
import { listBlobs, readBlob, UnsupportedPbfError } from './read-blobs.js';

export type ProgressListener = (passNumber: number, fraction: number) => void;

const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes', 'LocationsOnWays'];

function assertSupportedFeatures(requiredFeatures: string[]): void {
  const feature = requiredFeatures.find(name => !SUPPORTED_FEATURES.includes(name));
  if (feature) {
    throw new UnsupportedPbfError(
      `the PBF feature ${feature} is not supported; use an extract of the current data`,
    );
  }
}

/** The first pass records the element types of each block, so later passes skip most blocks. */
export function createPbfReader(path: string, onProgress: ProgressListener): ElementReader {
  const typesByOffset = new Map<number, Set<ElementType>>();
  let passCount = 0;

  return async function* readElements(elementType) {
    passCount++;
    const file = await open(path);
    let hasUntaggedNode = false;
    try {
      const { size } = await file.stat();
      for await (const blob of listBlobs(file, size)) {
        if (elementType && !typesByOffset.get(blob.offset)?.has(elementType)) continue;
        const data = await readBlob(file, blob);
        if (blob.type === 'OSMHeader') assertSupportedFeatures(decodeRequiredFeatures(data));
        if (blob.type !== 'OSMData') continue;
        const blockTypes = new Set<ElementType>();
        typesByOffset.set(blob.offset, blockTypes);
        for (const elements of decodeDataBlock(data)) {
          for (const { type, tags } of elements) {
            blockTypes.add(type);
            hasUntaggedNode ||= type === 'node' && !tags;
          }
          yield elements;
        }
        onProgress(passCount, blob.offset / size);
      }
    } catch (error) {
      if (error instanceof UnsupportedPbfError) throw error;
      throw new Error('the PBF data is truncated or corrupt; download the file again', {
        cause: error,
      });
    } finally {
      await file.close();
    }
    // The format has no end marker, but an untagged node exists only for a way or a relation.
    const types = [...typesByOffset.values()].flatMap(blockTypes => [...blockTypes]);
    if (hasUntaggedNode && types.every(type => type === 'node')) {
      throw new Error('the file is truncated after its nodes, and has no way; download it again');
    }
  };
}
