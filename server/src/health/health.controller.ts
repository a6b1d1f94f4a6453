import { Controller, Get, Header, HttpStatus, Inject } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { ApiErrorResponses } from '../http/api-error-responses.js';
import { PacksService } from '../packs/packs.service.js';
import { PlacesService } from '../places/places.service.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

type Health = z.infer<typeof healthSchema>;

@Controller('health')
export class HealthController {
  constructor(
    @Inject(PacksService) private readonly packs: PacksService,
    @Inject(PlacesService) private readonly places: PlacesService,
  ) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: healthSchema })
  checkLiveness(): Health {
    return { status: 'ok' };
  }

  /** Runs the real queries, which covers both the primary database and the places replica. */
  @Get('ready')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: healthSchema })
  @ApiErrorResponses(HttpStatus.SERVICE_UNAVAILABLE)
  async checkReadiness(): Promise<Health> {
    await Promise.all([
      this.packs.listPacks(),
      this.places.getNearbyJson({ lat: 0, lon: 0, radiusM: 50 }),
    ]);
    return { status: 'ok' };
  }
}
