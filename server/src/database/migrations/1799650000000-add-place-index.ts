import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddPlaceIndex1799650000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // An imported site's outline is the inverse Mercator projection of its extent.
    await queryRunner.query(`
      ALTER TABLE packs ADD place_indexes json NOT NULL DEFAULT '[]';
      ALTER TABLE places
        ADD other_categories text[] NOT NULL DEFAULT '{}',
        ADD is_minor boolean NOT NULL DEFAULT false,
        ADD holes polygon[],
        ADD outline json;
      UPDATE places SET outline = (
        SELECT json_build_array(json_agg(json_build_array(
          round(atand(sinh(vertex[2]::float8 / 6371008.8))::numeric, 5),
          round(degrees(vertex[1]::float8 / 6371008.8)::numeric, 5)) ORDER BY vertex_number))
        FROM regexp_matches(extent::text, '([^(),]+),([^(),]+)', 'g')
          WITH ORDINALITY AS vertices (vertex, vertex_number))
      WHERE extent IS NOT NULL AND id NOT LIKE 'venue/%';
      CREATE INDEX places_minor_location_index ON places USING gist (location)
        WHERE extent IS NULL AND is_minor;
      CREATE TABLE place_index_parts (
        content_hash text NOT NULL,
        part_number integer NOT NULL,
        gzip_body bytea NOT NULL,
        CONSTRAINT place_index_parts_pkey PRIMARY KEY (content_hash, part_number)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE place_index_parts;
      ALTER TABLE places DROP other_categories, DROP is_minor, DROP holes, DROP outline;
      ALTER TABLE packs DROP place_indexes;
    `);
  }
}
