import { Body, Controller, Header, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { ApiErrorResponses } from '../http/api-error-responses.js';
import { type NearbyRequest, nearbyRequestSchema, placeSchema } from './place.schema.js';
import { PlacesService } from './places.service.js';

@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Post('nearby')
  @HttpCode(HttpStatus.OK)
  @Header('Cache-Control', 'no-store')
  @Header('Content-Type', 'application/json; charset=utf-8')
  @RouteConfig({ rateLimit: {} })
  @ApiOkResponse({ standardSchema: z.array(placeSchema) })
  @ApiErrorResponses(
    HttpStatus.BAD_REQUEST,
    HttpStatus.PAYLOAD_TOO_LARGE,
    HttpStatus.TOO_MANY_REQUESTS,
    HttpStatus.SERVICE_UNAVAILABLE,
  )
  findNearbyPlaces(@Body({ schema: nearbyRequestSchema }) request: NearbyRequest): Promise<string> {
    return this.places.getNearbyJson(request);
  }
}
