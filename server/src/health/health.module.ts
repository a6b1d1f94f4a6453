import { Module } from '@nestjs/common';
import { TerminusModule } from '@nestjs/terminus';
import { PacksModule } from '../packs/packs.module.js';
import { PlacesModule } from '../places/places.module.js';
import { HealthController } from './health.controller.js';

@Module({ imports: [TerminusModule, PacksModule, PlacesModule], controllers: [HealthController] })
export class HealthModule {}
