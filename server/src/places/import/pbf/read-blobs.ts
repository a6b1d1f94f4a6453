import type { FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';

// The format is at https://wiki.openstreetmap.org/wiki/PBF_Format, with these limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

const RAW_FIELD = 1;
const ZLIB_FIELD = 3;
const COMPRESSIONS_BY_FIELD: Partial<Record<number, string>> = {
  4: 'LZMA',
  5: 'bzip2',
  6: 'LZ4',
  7: 'Zstandard',
};

/** The file is valid, but uses a feature that the importer lacks. */
export class UnsupportedPbfError extends Error {}

export interface Blob {
  type: string;
  offset: number;
  size: number;
}

async function readBytes(file: FileHandle, offset: number, size: number, maxSize: number) {
  if (size > maxSize) throw new Error(`The size ${size} at offset ${offset} exceeds ${maxSize}`);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(size), 0, size, offset);
  if (bytesRead < size) throw new Error(`The file ends at offset ${offset + bytesRead}`);
  return buffer;
}

/** Reads only the header of each blob. */
export async function* listBlobs(file: FileHandle, fileSize: number): AsyncGenerator<Blob> {
  for (let offset = 0; offset < fileSize;) {
    const headerSize = (await readBytes(file, offset, 4, 4)).readUInt32BE();
    const header = new PbfReader(await readBytes(file, offset + 4, headerSize, MAX_HEADER_BYTES));
    const blob = { type: '', offset: offset + 4 + headerSize, size: 0 };
    for (let field; (field = header.nextField());) {
      if (field === 1) blob.type = header.readString();
      else if (field === 3) blob.size = header.readVarint();
    }
    yield blob;
    offset = blob.offset + blob.size;
  }
}

/** Returns the blob's uncompressed data. */
export async function readBlob(file: FileHandle, { offset, size }: Blob): Promise<Uint8Array> {
  const reader = new PbfReader(await readBytes(file, offset, size, MAX_BLOB_BYTES));
  for (let field; (field = reader.nextField());) {
    if (field === RAW_FIELD) return reader.readBytes();
    if (field === ZLIB_FIELD)
      return inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
    const compression = COMPRESSIONS_BY_FIELD[field];
    if (compression) {
      throw new UnsupportedPbfError(
        `${compression} blocks are not supported; convert the file with "osmium cat FILE -o OUTPUT.osm.pbf"`,
      );
    }
  }
  throw new Error(`The blob at offset ${offset} has no data`);
}
