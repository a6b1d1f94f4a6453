import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddPlaceIndexSourceHash1799655000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE packs ADD place_index_source_hash text');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE packs DROP place_index_source_hash');
  }
}
