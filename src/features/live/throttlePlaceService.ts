import type { NearbyPlace, PlaceService } from '../../services/PlaceService';

export const QUERY_INTERVAL_MS = 30_000;

/** Within QUERY_INTERVAL_MS of a query, answers with that query's outcome, held in memory only. */
export function throttlePlaceService(service: PlaceService): PlaceService {
  let lastQuery: { sentAt: number; result: Promise<NearbyPlace[]> } | null = null;
  return {
    nearby(lat, lon, radiusM) {
      const now = Date.now();
      // The absolute value keeps a clock that was set back from blocking queries.
      if (!lastQuery || Math.abs(now - lastQuery.sentAt) >= QUERY_INTERVAL_MS) {
        lastQuery = { sentAt: now, result: service.nearby(lat, lon, radiusM) };
      }
      return lastQuery.result;
    },
  };
}
