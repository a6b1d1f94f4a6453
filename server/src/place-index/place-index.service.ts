import { Injectable, NotFoundException } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Repository } from 'typeorm';
import { throwServiceUnavailable } from '../database/database-errors.js';
import { PlaceIndexPartEntity } from './place-index-part.entity.js';

@Injectable()
export class PlaceIndexService {
  constructor(
    @InjectRepository(PlaceIndexPartEntity)
    private readonly parts: Repository<PlaceIndexPartEntity>,
  ) {}

  async getGzipPart(contentHash: string, partNumber: number): Promise<Buffer> {
    const part = await this.parts
      .findOneBy({ contentHash, partNumber })
      .catch(throwServiceUnavailable);
    if (part) return part.gzipBody;
    throw new NotFoundException(`Place index "${contentHash}" has no part ${partNumber}.`);
  }
}
