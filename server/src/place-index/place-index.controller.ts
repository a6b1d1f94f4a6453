import { gunzipSync } from 'node:zlib';
import { Controller, Get, HttpStatus, Param, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { placeIndexPartSchema } from '../domain/place-index.schema.js';
import { ApiErrorResponses } from '../http/api-error-responses.js';
import { PlaceIndexService } from './place-index.service.js';

const parametersSchema = z.object({
  contentHash: z.base64url(),
  partNumber: z.coerce.number().int().min(0).max(99_999),
});

@Controller('places/index')
export class PlaceIndexController {
  constructor(private readonly placeIndex: PlaceIndexService) {}

  @Get(':contentHash/:partNumber.json')
  @ApiOkResponse({ standardSchema: placeIndexPartSchema })
  @ApiErrorResponses(HttpStatus.BAD_REQUEST, HttpStatus.NOT_FOUND, HttpStatus.SERVICE_UNAVAILABLE)
  async getPlaceIndexPart(
    @Param({ schema: parametersSchema }) parameters: z.infer<typeof parametersSchema>,
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const gzip = await this.placeIndex.getGzipPart(parameters.contentHash, parameters.partNumber);
    reply
      .type('application/json; charset=utf-8')
      .headers({ 'Cache-Control': 'public, max-age=31536000, immutable', Vary: 'Accept-Encoding' });
    return request.encoding(['gzip'])
      ? reply.header('Content-Encoding', 'gzip').send(gzip)
      : reply.send(gunzipSync(gzip));
  }
}
