import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import type { PlaceService } from '../services/PlaceService';
import type { NearbyRequest } from './schema';
import { vFindNearbyPlacesResponse } from './schema/valibot.gen';

const PLACE_QUERY_TIMEOUT_MS = 5000;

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
      return v.parse(vFindNearbyPlacesResponse, response.data);
    },
  };
}
