import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { LanguageCode, Venue } from '../domain/pack.schema.js';
import type { PlaceIndexEntry } from '../domain/place-index.schema.js';

@Entity('packs')
export class PackEntity {
  @PrimaryColumn('text', { primaryKeyConstraintName: 'packs_pkey' })
  code!: LanguageCode;

  @Column('integer')
  version!: number;

  /** Unlike `bodyHash`, it does not depend on `version`. */
  @Column('text', { name: 'content_hash' })
  contentHash!: string;

  @Column('integer', { name: 'size_bytes' })
  sizeBytes!: number;

  @Column('integer', { name: 'text_length' })
  textLength!: number;

  @Column('text', { name: 'body_hash' })
  bodyHash!: string;

  @Column('bytea', { name: 'gzip_body' })
  gzipBody!: Buffer;

  /** Identifies the source files and the compiler that produced the body. */
  @Column('text', { name: 'source_hash' })
  sourceHash!: string;

  /** The venues before linking, so that linking again needs no compilation. */
  @Column('json', { name: 'source_venues' })
  sourceVenues!: Venue[];

  @Column('json', { name: 'place_indexes', default: [] })
  placeIndexes!: PlaceIndexEntry[];

  /** Identifies the places, countries and links that produced `placeIndexes`. */
  @Column('text', { name: 'place_index_source_hash', nullable: true })
  placeIndexSourceHash!: string | null;
}
