import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../../../components/ui/Toast';
import type { LanguageCode } from '../../../domain/models';
import { useHasElapsed } from '../../../utils/useHasElapsed';
import type { FallbackStatus } from '../components/StatusNotice';
import type { LiveOption } from '../liveOption';
import { MAX_CHIP_COUNT } from '../rankPlaces';
import { isSelectionCurrent, type Selection } from '../selection';
import { QUERY_INTERVAL_MS } from '../throttlePlaceService';
import { useDetection } from './useDetection';
import { type ResolvedDetection, useResolvedDetection } from './useResolvedDetection';

function getFallbackStatus(
  resolvedDetection: ResolvedDetection | undefined,
  isLocating: boolean,
): FallbackStatus | null {
  if (!resolvedDetection || isLocating) return 'locating';
  const { status } = resolvedDetection.detection;
  if (status !== 'detected') return status;
  return resolvedDetection.detectedOption ? null : 'nothingNearby';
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
  const resolvedDetection = useResolvedDetection(languageCode, detection);
  const canRetryQuery = useHasElapsed(QUERY_INTERVAL_MS, dataUpdatedAt);
  const [lastSelection, setSelection] = useState<Selection | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const selection =
    lastSelection?.languageCode === languageCode &&
    isSelectionCurrent(lastSelection, { position: detection?.position, timeMs: dataUpdatedAt })
      ? lastSelection
      : null;
  if (lastSelection && !selection) setSelection(null);
  const shownOption = selection ? selection.option : (resolvedDetection?.detectedOption ?? null);
  const options = resolvedDetection?.options ?? [];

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
    city: resolvedDetection?.city,
    fallbackStatus: getFallbackStatus(resolvedDetection, isFetching),
    isRefreshing,
    canRetryQuery,
    selectOption: (option: LiveOption | null) => saveSelection(option, 'manual'),
    refreshDetection: async () => {
      setSelection(null);
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
