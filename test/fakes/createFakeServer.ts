import { AxiosError, CanceledError } from 'axios';
import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createFrenchPack, createItalianPack, createJapanesePack } from '../fixtures/packs';

/** The phone's HTTP stack decodes gzip, and fails the request when the stream is damaged. */
function decodeBody(bytes) {
  try {
    return gunzipSync(bytes).toString();
  } catch {
    throw new AxiosError('Network Error');
  }
}

/** The content host and the place endpoint, behind the app's real HTTP client. */
export function createFakeServer() {
  const server = {
    packs: { fr: createFrenchPack(), it: createItalianPack(), ja: createJapanesePack() },
    places: [],
    /** From createPlaceIndex. A pack lists those of its cities' countries. */
    placeIndexes: [],
    /** Runs before a part of a place index is sent, and may delay or fail it. */
    interceptPart: async () => undefined,
    placeStatus: 200,
    packStatus: 200,
    /** Rewrites the body of a pack response. */
    transformBody: body => body,
    /** Rewrites the gzip stream of a pack response in transit. */
    corruptGzip: bytes => bytes,
    /** While true, a pack download waits at 50% for resumeDownloads, dropDownloads or an abort. */
    isStalling: false,
    requests: [],
    httpClient: createHttpClient('https://api.example'),
    resumeDownloads: () => stalledDownloads.splice(0).forEach(({ resolve }) => resolve()),
    dropDownloads: () =>
      stalledDownloads.splice(0).forEach(({ reject }) => reject(new AxiosError('Network Error'))),
    getPublishedPack(code) {
      const pack = server.packs[code];
      const contentHash = createHash('sha256').update(JSON.stringify(pack)).digest('hex');
      return { ...pack, contentHash };
    },
    getPlaceQueries: () =>
      server.requests
        .filter(({ url }) => url === '/places/nearby')
        .map(({ data }) => JSON.parse(data)),
  };
  const stalledDownloads = [];

  function createResponse(config, status, data) {
    const response = { config, status, data, headers: {} };
    if (status !== 200)
      throw new AxiosError(
        `Request failed with status code ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    return response;
  }

  function createIndex() {
    return Object.keys(server.packs).map(code => {
      const pack = server.getPublishedPack(code);
      const body = JSON.stringify(pack);
      return {
        code: pack.code,
        version: pack.version,
        contentHash: pack.contentHash,
        sizeBytes: Buffer.byteLength(body),
        textLength: body.length,
        placeIndexes: server.placeIndexes
          .map(({ entry }) => entry)
          .filter(entry => pack.cities.some(city => city.countryCode === entry.countryCode)),
      };
    });
  }

  async function sendPack(config) {
    const code = config.url.match(/(\w+)\.json$/)[1];
    const sentBody = server.transformBody(JSON.stringify(server.getPublishedPack(code)));
    const body = decodeBody(server.corruptGzip(gzipSync(sentBody)));
    const reportProgress = responseText =>
      config.onDownloadProgress({ event: { target: { responseText } } });
    reportProgress(body.slice(0, Math.ceil(body.length / 2)));
    if (server.isStalling) {
      await new Promise((resolve, reject) => {
        stalledDownloads.push({ resolve, reject });
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
      });
    }
    reportProgress(body);
    return createResponse(config, server.packStatus, body);
  }

  async function sendPart(config) {
    const [, contentHash, partNumber] = config.url.match(/([^/]+)\/(\d+)\.json$/);
    await server.interceptPart(Number(partNumber), config.signal);
    const { parts } = server.placeIndexes.find(({ entry }) => entry.contentHash === contentHash);
    return createResponse(config, 200, parts[partNumber]);
  }

  server.httpClient.defaults.adapter = async config => {
    server.requests.push(config);
    if (config.url === '/places/nearby')
      return createResponse(config, server.placeStatus, JSON.stringify(server.places));
    if (config.url === '/packs/index.json')
      return createResponse(config, 200, JSON.stringify(createIndex()));
    return config.url.startsWith('/places/index/') ? sendPart(config) : sendPack(config);
  };
  return server;
}
