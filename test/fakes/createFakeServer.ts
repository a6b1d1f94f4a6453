import { AxiosError, CanceledError } from 'axios';
import CRC32 from 'crc-32';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createFrenchPack, createItalianPack, createJapanesePack } from '../fixtures/packs';

/** The content host and the place endpoint, behind the app's real HTTP client. */
export function createFakeServer() {
  const server = {
    packs: { fr: createFrenchPack(), it: createItalianPack(), ja: createJapanesePack() },
    places: [],
    placeStatus: 200,
    packStatus: 200,
    /** Rewrites the body of a pack response. */
    transformBody: body => body,
    /** Rewrites the body in transit, after its checksum was computed. */
    corruptBody: body => body,
    /** While true, a pack download waits at 50% for resumeDownloads, dropDownloads or an abort. */
    isStalling: false,
    requests: [],
    httpClient: createHttpClient('https://api.example'),
    resumeDownloads: () => stalledDownloads.splice(0).forEach(({ resolve }) => resolve()),
    dropDownloads: () =>
      stalledDownloads.splice(0).forEach(({ reject }) => reject(new AxiosError('Network Error'))),
    getPlaceQueries: () =>
      server.requests
        .filter(({ url }) => url === '/places/nearby')
        .map(({ data }) => JSON.parse(data)),
  };
  const stalledDownloads = [];

  function createResponse(config, status, data, headers = {}) {
    const response = { config, status, data, headers };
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
    return Object.values(server.packs).map(pack => {
      const body = JSON.stringify(pack);
      return {
        code: pack.code,
        version: pack.version,
        sizeBytes: Buffer.byteLength(body),
        textLength: body.length,
      };
    });
  }

  async function sendPack(config) {
    const code = config.url.match(/(\w+)\.json$/)[1];
    const sentBody = server.transformBody(JSON.stringify(server.packs[code]));
    const body = server.corruptBody(sentBody);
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
    return createResponse(config, server.packStatus, body, {
      'content-crc32': String(CRC32.str(sentBody) >>> 0),
    });
  }

  server.httpClient.defaults.adapter = async config => {
    server.requests.push(config);
    if (config.url === '/places/nearby')
      return createResponse(config, server.placeStatus, JSON.stringify(server.places));
    if (config.url === '/packs/index.json')
      return createResponse(config, 200, JSON.stringify(createIndex()));
    return sendPack(config);
  };
  return server;
}
