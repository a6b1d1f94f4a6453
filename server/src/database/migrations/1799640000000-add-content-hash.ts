import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddContentHash1799640000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE packs ADD content_hash text;
      UPDATE packs SET content_hash = body_hash;
      ALTER TABLE packs ALTER content_hash SET NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE packs DROP content_hash');
  }
}
