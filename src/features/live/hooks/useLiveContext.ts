import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../../../components/ui/Toast';
import type { LanguageCode } from '../../../database/models';
import { useHasElapsed } from '../../../utils/useHasElapsed';
import type { FallbackStatus } from '../components/StatusNotice';
import type { LiveOption } from '../liveOption';
import { MAX_CHIP_COUNT } from '../rankPlaces';
import { isSelectionCurrent, type Selection } from '../selection';
import { QUERY_INTERVAL_MS } from '../throttlePlaceService';
import { useDetection } from './useDetection';
import { type Surroundings, useSurroundings } from './useSurroundings';

function getFallbackStatus(
  surroundings: Surroundings | undefined,
  isLocating: boolean,
): FallbackStatus | null {
  if (!surroundings || isLocating) return 'locating';
  const { status } = surroundings.detection;
  if (status !== 'detected') return status;
  return surroundings.detectedOption ? null : 'nothingNearby';
}

/** A chosen place takes its distance from the latest detection, or loses it once out of range. */
function updateDistance(option: LiveOption, latestOptions: LiveOption[]): LiveOption {
  if (option.distanceM === null) return option;
  return latestOptions.find(({ id }) => id === option.id) ?? { ...option, distanceM: null };
}

/** Combines detection with the user's own choice into what Live shows. */
export function useLiveContext(languageCode: LanguageCode | null) {
  const {
    data: detection,
    dataUpdatedAt,
    isFetching,
    refetch,
  } = useDetection(languageCode !== null);
  const navigation = useNavigation();
  const surroundings = useSurroundings(languageCode, detection);
  const canQueryAgain = useHasElapsed(QUERY_INTERVAL_MS, dataUpdatedAt);
  const [lastSelection, setSelection] = useState<Selection | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const selection =
    lastSelection?.languageCode === languageCode &&
    isSelectionCurrent(lastSelection, { position: detection?.position, timeMs: dataUpdatedAt })
      ? lastSelection
      : null;
  if (lastSelection && !selection) setSelection(null);
  const shownOption = selection ? selection.option : (surroundings?.detectedOption ?? null);
  const options = surroundings?.options ?? [];

  useEffect(() => {
    if (detection?.status === 'serviceFailure')
      showToast({ tone: 'warning', message: 'Nearby places unavailable' });
  }, [detection?.status, dataUpdatedAt]);

  function saveSelection(option: LiveOption | null, origin: Selection['origin']) {
    // While a detection is running, the last position may be hours old.
    const position = isFetching ? undefined : detection?.position;
    setSelection({ option, origin, languageCode, position, timeMs: Date.now() });
  }

  // Position noise must not swap the list while the user is reading one of its phrases.
  const pinDetectedOption = useEffectEvent(() => {
    if (!selection && shownOption && !isFetching) saveSelection(shownOption, 'pinned');
  });
  useEffect(() => navigation.addListener('blur', () => pinDetectedOption()), [navigation]);

  return {
    option: shownOption && updateDistance(shownOption, options),
    chips: options.filter(({ id }) => id !== shownOption?.id).slice(0, MAX_CHIP_COUNT),
    city: surroundings?.city,
    fallbackStatus: getFallbackStatus(surroundings, isFetching),
    isRefreshing,
    canQueryAgain,
    selectOption: (option: LiveOption | null) => saveSelection(option, 'manual'),
    refreshDetection: async () => {
      setSelection(null);
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
