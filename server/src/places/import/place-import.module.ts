import { Module } from '@nestjs/common';
import { PlaceImporter } from './place-importer.service.js';

@Module({ providers: [PlaceImporter], exports: [PlaceImporter] })
export class PlaceImportModule {}
