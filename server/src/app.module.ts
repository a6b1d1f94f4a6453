import { Module } from '@nestjs/common';
import { configModule } from './config/config.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { RequestDrainService } from './http/request-drain.service.js';
import { PacksModule } from './packs/packs.module.js';
import { PlaceIndexModule } from './place-index/place-index.module.js';
import { PlacesModule } from './places/places.module.js';

@Module({
  imports: [
    configModule,
    DatabaseModule.forRequests(),
    PacksModule,
    PlacesModule,
    PlaceIndexModule,
    HealthModule,
  ],
  providers: [RequestDrainService],
})
export class AppModule {}
