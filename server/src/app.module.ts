import { Module } from '@nestjs/common';
import { configModule } from './config/config.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { PacksModule } from './packs/packs.module.js';
import { PlacesModule } from './places/places.module.js';

@Module({
  imports: [configModule, DatabaseModule.forRequests(), PacksModule, PlacesModule, HealthModule],
})
export class AppModule {}
