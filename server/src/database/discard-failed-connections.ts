import type { Client } from 'pg';
import type { EntitySubscriberInterface } from 'typeorm';

/**
 * TypeORM returns a connection to the pool even while it still waits for a timed-out query, and
 * each later request on it would time out too. Ending the connection makes the pool replace it.
 */
export const discardFailedConnections: EntitySubscriberInterface = {
  async afterQuery({ success, queryRunner }) {
    if (success || queryRunner.isReleased) return;
    const client = (await queryRunner.connect()) as Client;
    await client.end();
  },
};
