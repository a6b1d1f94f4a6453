import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { type BeforeApplicationShutdown, Injectable, type OnModuleInit } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { HttpAdapterHost } from '@nestjs/core';
import type { Config } from '../config/config.js';

/**
 * Delays the shutdown until the responses in flight are sent, for at most SHUTDOWN_TIMEOUT_MS.
 * Node's `server.close()` counts a response as finished while its body is still buffered, and
 * stops enforcing the request timeout.
 */
@Injectable()
export class RequestDrainService implements OnModuleInit, BeforeApplicationShutdown {
  private readonly responses = new Set<ServerResponse>();

  constructor(
    private readonly adapterHost: HttpAdapterHost,
    private readonly config: ConfigService<Config, true>,
  ) {}

  onModuleInit(): void {
    const server = this.adapterHost.httpAdapter.getHttpServer() as Server;
    server.on('request', (_request, response) => {
      this.responses.add(response.on('close', () => this.responses.delete(response)));
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.race([
      Promise.allSettled([...this.responses].map(response => once(response, 'close'))),
      setTimeout(this.config.get<number>('SHUTDOWN_TIMEOUT_MS'), undefined, { ref: false }),
    ]);
  }
}
