import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DataSourceOptions } from 'typeorm';
import type { Config } from '../config/config.js';
import { connectMigratedDatabase } from './connect-database.js';
import { getDataSourceOptions, type PostgresOptions } from './data-source-options.js';
import { DiscardFailedConnections } from './discard-failed-connections.js';
import { getRequestPoolOptions } from './request-pool-options.js';

function createTypeOrmModule(
  getOptions: (
    config: ConfigService<Config, true>,
  ) => Pick<DataSourceOptions, 'extra' | 'subscribers'>,
): DynamicModule {
  return TypeOrmModule.forRootAsync({
    inject: [ConfigService],
    useFactory: (config: ConfigService<Config, true>) => ({
      ...getDataSourceOptions(config.get('DATABASE_URL')),
      ...getOptions(config),
      toRetry: () => false,
    }),
    dataSourceFactory: options => connectMigratedDatabase(options as PostgresOptions),
  });
}

@Module({})
export class DatabaseModule {
  /** Limits each query to QUERY_TIMEOUT_MS. */
  static forRequests(): DynamicModule {
    const typeOrmModule = createTypeOrmModule(config => ({
      extra: getRequestPoolOptions(config.get('QUERY_TIMEOUT_MS')),
      subscribers: [DiscardFailedConnections],
    }));
    return { module: DatabaseModule, imports: [typeOrmModule] };
  }

  /** Has no query timeout, since an import runs for minutes. */
  static forCommands(): DynamicModule {
    return { module: DatabaseModule, imports: [createTypeOrmModule(() => ({}))] };
  }
}
