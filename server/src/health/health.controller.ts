import { Controller, Get, Header, HttpStatus } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type HealthCheckResult,
  HealthCheckService,
  HealthIndicatorService,
} from '@nestjs/terminus';
import { z } from 'zod';
import { ApiErrorResponses } from '../http/api-error-responses.js';
import { PacksService } from '../packs/packs.service.js';
import { PlacesService } from '../places/places.service.js';

const healthSchema = z.looseObject({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly indicators: HealthIndicatorService,
    private readonly packs: PacksService,
    private readonly places: PlacesService,
  ) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: healthSchema })
  checkLiveness(): Promise<HealthCheckResult> {
    return this.health.check([]);
  }

  /** Runs the real queries, which covers both the primary database and the places replica. */
  @Get('ready')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: healthSchema })
  @ApiErrorResponses(HttpStatus.SERVICE_UNAVAILABLE)
  checkReadiness(): Promise<HealthCheckResult> {
    return this.health.check([
      this.indicators.check('packs').attempt(async () => {
        await this.packs.listPacks();
      }),
      this.indicators.check('places').attempt(async () => {
        await this.places.getNearbyJson({ lat: 0, lon: 0, radiusM: 50 });
      }),
    ]);
  }
}
