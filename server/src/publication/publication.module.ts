import { Module } from '@nestjs/common';
import { PackPublisher } from './pack-publisher.service.js';

@Module({ providers: [PackPublisher], exports: [PackPublisher] })
export class PublicationModule {}
