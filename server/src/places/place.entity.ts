import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('places')
export class PlaceEntity {
  /** `node/1`, `way/1`, `relation/1`, or `venue/<venue id>` for a bundled venue. */
  @PrimaryColumn('text', { primaryKeyConstraintName: 'places_pkey' })
  id!: string;

  /** Equals `id`, except on a bundled venue that supplies the extent of its linked place. */
  @Column('text', { name: 'osm_id' })
  osmId!: string;

  @Column('text', { nullable: true })
  name!: string | null;

  /** The other names that venue linking compares. */
  @Column('text', { array: true })
  aliases!: string[];

  @Column('text')
  category!: string;

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lon!: number;

  /** `lat` and `lon` in Mercator coordinates. */
  @Index('places_location_index', { type: 'gist', where: 'extent IS NULL' })
  @Index('places_minor_location_index', { type: 'gist', where: 'extent IS NULL AND is_minor' })
  @Column('point')
  location!: string;

  /** The outline of a large site, in Mercator coordinates. */
  @Index('places_extent_index', { type: 'gist', where: 'extent IS NOT NULL' })
  @Column('polygon', { nullable: true })
  extent!: string | null;

  /** The imports or packs that contain the place. The row is deleted when none is left. */
  @Index('places_sources_index', { type: 'gin' })
  @Column('text', { array: true })
  sources!: string[];

  @Column('text', { name: 'other_categories', array: true, default: '{}' })
  otherCategories!: string[];

  @Column('boolean', { name: 'is_minor', default: false })
  isMinor!: boolean;

  /** The parts of `extent` that are not the site, in Mercator coordinates. */
  @Column('polygon', { array: true, nullable: true })
  holes!: string[] | null;

  /** `extent` and `holes` in degrees. A guessed circle has none. */
  @Column('json', { nullable: true })
  outline!: [lat: number, lon: number][][] | null;
}
