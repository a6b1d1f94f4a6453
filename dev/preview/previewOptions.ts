import { FAKE_PLACE_MODES } from '../standIns/createFakePlaceService';

const DEFAULT_ACCURACY_M = 12;
const FAILURE_MODES = ['denied', 'off', 'timeout'] as const;

export function readPreviewOptions(params: URLSearchParams) {
  const location = params.get('location') ?? '';
  const [lat = NaN, lon = NaN] = location.split(',').map(Number.parseFloat);
  return {
    locationFailure: FAILURE_MODES.find(mode => mode === location),
    /** Null puts the traveller in the current language's country. */
    position: Number.isFinite(lat) && Number.isFinite(lon) ? { lat, lon } : null,
    accuracyM: Number(params.get('accuracyM')) || DEFAULT_ACCURACY_M,
    isOffline: params.get('network') === 'offline',
    placeMode: FAKE_PLACE_MODES.find(mode => mode === params.get('places')),
    isVoiceMissing: params.get('voice') === 'missing',
    link: params.get('link'),
  };
}

export type PreviewOptions = ReturnType<typeof readPreviewOptions>;
