import type { Client } from 'pg';
import { type AfterQueryEvent, type EntitySubscriberInterface, EventSubscriber } from 'typeorm';

/**
 * TypeORM returns a connection to the pool even while it still waits for a timed-out query, and
 * each later request on it would time out too. Ending the connection makes the pool replace it.
 */
@EventSubscriber()
export class DiscardFailedConnections implements EntitySubscriberInterface {
  async afterQuery({ success, queryRunner }: AfterQueryEvent): Promise<void> {
    if (success || queryRunner.isReleased) return;
    const client = (await queryRunner.connect()) as Client;
    await client.end();
  }
}
