import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePacksAndPlaces1799630000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE packs (
        code text CONSTRAINT packs_pkey PRIMARY KEY,
        version integer NOT NULL,
        size_bytes integer NOT NULL,
        text_length integer NOT NULL,
        body_hash text NOT NULL,
        gzip_body bytea NOT NULL,
        source_hash text NOT NULL,
        source_venues json NOT NULL
      );
      CREATE TABLE places (
        id text CONSTRAINT places_pkey PRIMARY KEY,
        osm_id text NOT NULL,
        name text,
        aliases text[] NOT NULL,
        category text NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        location point NOT NULL,
        extent polygon,
        sources text[] NOT NULL
      );
      CREATE INDEX places_location_index ON places USING gist (location) WHERE extent IS NULL;
      CREATE INDEX places_extent_index ON places USING gist (extent) WHERE extent IS NOT NULL;
      CREATE INDEX places_sources_index ON places USING gin (sources);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE places, packs');
  }
}
