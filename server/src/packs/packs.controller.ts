import { Controller, Get, Header, HttpStatus, Param, Req, Res } from '@nestjs/common';
import { ApiOkResponse, ApiResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiErrorResponses } from '../http/api-error-responses.js';
import { type PackIndexEntry, packIndexEntrySchema } from './pack-index.schema.js';
import { type LanguageCode, languageCodeSchema, packSchema } from '../domain/pack.schema.js';
import { PacksService } from './packs.service.js';

@Controller('packs')
export class PacksController {
  constructor(private readonly packs: PacksService) {}

  @Get('index.json')
  @Header('Cache-Control', 'no-cache')
  @ApiOkResponse({ standardSchema: z.array(packIndexEntrySchema) })
  @ApiErrorResponses(HttpStatus.SERVICE_UNAVAILABLE)
  listPacks(): Promise<PackIndexEntry[]> {
    return this.packs.listPacks();
  }

  @Get(':code.json')
  @ApiOkResponse({ standardSchema: packSchema })
  @ApiResponse({ status: HttpStatus.NOT_MODIFIED, description: 'If-None-Match has the ETag.' })
  @ApiErrorResponses(HttpStatus.BAD_REQUEST, HttpStatus.NOT_FOUND, HttpStatus.SERVICE_UNAVAILABLE)
  async getPack(
    @Param({ schema: z.object({ code: languageCodeSchema }) }) { code }: { code: LanguageCode },
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { hash, gzip, identity } = await this.packs.getPackBody(code);
    // The ETag is weak because both encodings share it.
    reply.headers({ ETag: `W/"${hash}"`, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding' });
    if (request.headers['if-none-match']?.includes(`"${hash}"`)) {
      return reply.status(HttpStatus.NOT_MODIFIED).send();
    }
    reply.type('application/json; charset=utf-8');
    return request.encoding(['gzip'])
      ? reply.header('Content-Encoding', 'gzip').send(gzip)
      : reply.send(identity);
  }
}
