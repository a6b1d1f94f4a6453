import type { PlaceService } from '../../src/services/PlaceService';
import { METRES_PER_LATITUDE_DEGREE } from '../../src/utils/geometry';

export const FAKE_PLACE_MODES = ['venue', 'pharmacy', '429'] as const;
export const CAFE_DE_FLORE = { lat: 48.8541, lon: 2.3326 };

export type FakePlaceMode = (typeof FAKE_PLACE_MODES)[number];

/** Answers with a café 10 m from the position, which is a venue's by default, an unnamed pharmacy, or a refusal. */
export function createFakePlaceService(mode: FakePlaceMode): PlaceService {
  return {
    async nearby(lat, lon) {
      if (mode === '429') throw new Error('Request failed with status code 429');
      if (mode === 'pharmacy') {
        return [{ osmId: 'node/2', name: null, category: 'pharmacy', lat, lon, distanceM: 0 }];
      }
      const position = { lat: lat + 10 / METRES_PER_LATITUDE_DEGREE, lon };
      return [{ osmId: 'node/1', name: null, category: 'cafe', ...position, distanceM: 10 }];
    },
  };
}
