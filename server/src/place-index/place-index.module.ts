import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PlaceIndexPartEntity } from './place-index-part.entity.js';
import { PlaceIndexController } from './place-index.controller.js';
import { PlaceIndexService } from './place-index.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([PlaceIndexPartEntity])],
  controllers: [PlaceIndexController],
  providers: [PlaceIndexService],
})
export class PlaceIndexModule {}
