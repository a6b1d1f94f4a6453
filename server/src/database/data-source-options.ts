import type { DataSourceOptions } from 'typeorm';
import { PackEntity } from '../packs/pack.entity.js';
import { PlaceIndexPartEntity } from '../place-index/place-index-part.entity.js';
import { PlaceEntity } from '../places/place.entity.js';
import { CreatePacksAndPlaces1799630000000 } from './migrations/1799630000000-create-packs-and-places.js';
import { AddContentHash1799640000000 } from './migrations/1799640000000-add-content-hash.js';
import { AddPlaceIndex1799650000000 } from './migrations/1799650000000-add-place-index.js';
import { AddPlaceIndexSourceHash1799655000000 } from './migrations/1799655000000-add-place-index-source-hash.js';

const CONNECT_TIMEOUT_MS = 5000;

export type PostgresOptions = Extract<DataSourceOptions, { type: 'postgres' }> & { url: string };

export function getDataSourceOptions(url: string): PostgresOptions {
  return {
    type: 'postgres',
    url,
    entities: [PackEntity, PlaceEntity, PlaceIndexPartEntity],
    migrations: [
      CreatePacksAndPlaces1799630000000,
      AddContentHash1799640000000,
      AddPlaceIndex1799650000000,
      AddPlaceIndexSourceHash1799655000000,
    ],
    installExtensions: false,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
  };
}
