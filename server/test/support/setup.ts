import { Logger } from '@nestjs/common';
import fc from 'fast-check';

Logger.overrideLogger(false);
fc.configureGlobal({ seed: 1 });
