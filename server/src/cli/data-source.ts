import { DataSource } from 'typeorm';
import { loadConfig } from '../config/config.js';
import { getDataSourceOptions } from '../database/data-source-options.js';

/** The data source of TypeORM's own commands, such as migration:generate. */
export default new DataSource(getDataSourceOptions(loadConfig().DATABASE_URL));
