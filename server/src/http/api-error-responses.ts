import { STATUS_CODES } from 'node:http';
import { applyDecorators, type HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

const apiErrorSchema = z
  .object({ statusCode: z.int(), message: z.string() })
  .meta({ id: 'ApiError' });

export type ApiError = z.infer<typeof apiErrorSchema>;

export function ApiErrorResponses(...statuses: HttpStatus[]): MethodDecorator {
  return applyDecorators(
    ...statuses.map(status =>
      ApiResponse({ status, description: STATUS_CODES[status], standardSchema: apiErrorSchema }),
    ),
  );
}
