import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import type { NearbyPlace, PlaceService } from '../services/PlaceService';
import type { NearbyRequest } from './schema';

const PLACE_QUERY_TIMEOUT_MS = 5000;

const placesSchema: v.GenericSchema<NearbyPlace[]> = v.array(
  v.object({
    osmId: v.string(),
    name: v.nullable(v.string()),
    category: v.string(),
    lat: v.number(),
    lon: v.number(),
    distanceM: v.number(),
  }),
);

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(4));
}

export function createPlaceService(httpClient: AxiosInstance): PlaceService {
  return {
    async nearby(lat, lon, radiusM) {
      const body: NearbyRequest = {
        lat: roundCoordinate(lat),
        lon: roundCoordinate(lon),
        radiusM,
      };
      const response = await httpClient.post<unknown>('/places/nearby', body, {
        timeout: PLACE_QUERY_TIMEOUT_MS,
      });
      return v.parse(placesSchema, response.data);
    },
  };
}
