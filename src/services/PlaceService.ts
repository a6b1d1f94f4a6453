import type { components } from '../api/schema';

export type NearbyPlace = components['schemas']['Place'];

export interface PlaceService {
  nearby(lat: number, lon: number, radiusM: number): Promise<NearbyPlace[]>;
}
