import { type DynamicModule, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { Config } from './config/config.js';
import { ConfigModule } from './config/config.module.js';
import { connectDatabase, getTimeoutOptions } from './database/connect-database.js';
import { discardFailedConnections } from './database/discard-failed-connections.js';
import { HealthModule } from './health/health.module.js';
import { PacksModule } from './packs/packs.module.js';
import { PlacesModule } from './places/places.module.js';

@Module({ imports: [PacksModule, PlacesModule, HealthModule] })
export class AppModule {
  static forRoot(config: Config): DynamicModule {
    const databaseModule = TypeOrmModule.forRootAsync({
      useFactory: () => ({ type: 'postgres', toRetry: () => false }),
      dataSourceFactory: async () => {
        const poolOptions = getTimeoutOptions(config.QUERY_TIMEOUT_MS);
        const dataSource = await connectDatabase(config.DATABASE_URL, poolOptions);
        dataSource.subscribers.push(discardFailedConnections);
        return dataSource;
      },
    });
    return { module: AppModule, imports: [ConfigModule.forRoot(config), databaseModule] };
  }
}
