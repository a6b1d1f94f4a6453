import { type AxiosInstance, type AxiosProgressEvent, isAxiosError } from 'axios';
import * as v from 'valibot';
import { isLanguageCode } from '../domain/languages';
import { PackError } from '../domain/PackError';
import type { ContentHost, DownloadOptions } from '../services/ContentHost';
import { vGetPlaceIndexPartResponse, vPackIndexEntry } from './schema/valibot.gen';

export const STALL_TIMEOUT_MS = 15_000;
export const MAX_PACK_BYTES = 20_000_000;

const indexSchema = v.array(v.object({ ...vPackIndexEntry.entries, code: v.string() }));

/** Android reports no byte count for a text body, so progress is the length of the text so far. */
function getReceivedLength({ event }: AxiosProgressEvent): number {
  const request = (event as { target?: { responseText?: string } } | undefined)?.target;
  return request?.responseText?.length ?? 0;
}

function parseBody(text: string, expectedLength = 0): unknown {
  if (text === '') throw new PackError('emptyBody');
  if (text.trimStart().startsWith('<')) throw new PackError('captivePortal');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new PackError(text.length < expectedLength ? 'connectionLost' : 'invalid', error);
  }
}

function parseValidBody<Output>(schema: v.GenericSchema<unknown, Output>, text: string): Output {
  const result = v.safeParse(schema, parseBody(text));
  if (!result.success) throw new PackError('invalid', result.issues[0].message);
  return result.output;
}

export function createContentHost(
  httpClient: AxiosInstance,
  maxPackBytes = MAX_PACK_BYTES,
): ContentHost {
  /** Aborts on a stall. A whole-request timeout would also end a slow but healthy download. */
  async function fetchText(
    path: string,
    signal?: AbortSignal,
    onReceive?: (textLength: number) => void,
  ): Promise<string> {
    const controller = new AbortController();
    let abortError: PackError | undefined;
    const abortRequest = (error?: PackError) => {
      abortError = error;
      controller.abort();
    };
    const startStallTimer = () =>
      setTimeout(() => abortRequest(new PackError('stalled')), STALL_TIMEOUT_MS);

    let stallTimer: ReturnType<typeof setTimeout> | undefined = startStallTimer();
    const handleAbort = () => abortRequest();
    signal?.addEventListener('abort', handleAbort);
    if (signal?.aborted) abortRequest();
    try {
      const response = await httpClient.get<string>(path, {
        responseType: 'text',
        signal: controller.signal,
        onDownloadProgress: event => {
          // axios throttles these events, so the last one can follow the response.
          if (stallTimer === undefined) return;
          clearTimeout(stallTimer);
          stallTimer = startStallTimer();
          const textLength = getReceivedLength(event);
          if (textLength > maxPackBytes) abortRequest(new PackError('tooLarge'));
          else onReceive?.(textLength);
        },
      });
      return response.data;
    } catch (error) {
      const hasErrorStatus = isAxiosError(error) && Boolean(error.response);
      throw abortError ?? new PackError(hasErrorStatus ? 'serverError' : 'connectionLost', error);
    } finally {
      signal?.removeEventListener('abort', handleAbort);
      clearTimeout(stallTimer);
      stallTimer = undefined;
    }
  }

  return {
    async fetchIndex(signal) {
      const entries = parseValidBody(indexSchema, await fetchText('/packs/index.json', signal));
      // A newer server may list languages that this release does not know.
      return entries.flatMap(({ code, ...entry }) =>
        isLanguageCode(code) ? [{ code, ...entry }] : [],
      );
    },

    async downloadPack(entry, { signal, onProgress }: DownloadOptions) {
      if (entry.sizeBytes > maxPackBytes) throw new PackError('tooLarge');
      const text = await fetchText(`/packs/${entry.code}.json`, signal, textLength =>
        onProgress(Math.min(1, textLength / entry.textLength)),
      );
      if (text.length > maxPackBytes) throw new PackError('tooLarge');
      return parseBody(text, entry.textLength);
    },

    async downloadPlaceTiles({ contentHash }, partNumber, signal) {
      const path = `/places/index/${encodeURIComponent(contentHash)}/${partNumber}.json`;
      return parseValidBody(vGetPlaceIndexPartResponse, await fetchText(path, signal));
    },
  };
}
