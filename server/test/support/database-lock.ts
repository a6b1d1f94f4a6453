import { onTestFinished } from 'vitest';
import { waitUntil } from './wait-until.js';

/** Holds the locks that `statement` takes until the returned function is called. */
export async function holdLock({ dataSource }, statement) {
  const queryRunner = dataSource.createQueryRunner();
  await queryRunner.query(`BEGIN; ${statement}`);
  const unlock = async () => {
    if (queryRunner.isReleased) return;
    await queryRunner.query('ROLLBACK');
    await queryRunner.release();
  };
  onTestFinished(unlock);
  return unlock;
}

export function waitUntilQueryIsBlocked({ dataSource }) {
  const statement = `
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return waitUntil(async () => (await dataSource.query(statement)).length > 0);
}
