import { Column, Entity, PrimaryColumn } from 'typeorm';

const PRIMARY_KEY = { primaryKeyConstraintName: 'place_index_parts_pkey' };

@Entity('place_index_parts')
export class PlaceIndexPartEntity {
  /** Identifies one country's whole index. */
  @PrimaryColumn('text', { name: 'content_hash', ...PRIMARY_KEY })
  contentHash!: string;

  @PrimaryColumn('integer', { name: 'part_number', ...PRIMARY_KEY })
  partNumber!: number;

  @Column('bytea', { name: 'gzip_body' })
  gzipBody!: Buffer;
}
