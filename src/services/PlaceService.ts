import type { Place } from '../api/schema';

export type NearbyPlace = Place;

export interface PlaceService {
  nearby(lat: number, lon: number, radiusM: number): Promise<NearbyPlace[]>;
}
