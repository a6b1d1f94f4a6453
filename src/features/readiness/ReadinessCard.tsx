import { useQueries } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { LANGUAGES } from '../../domain/languages';
import type { LanguageCode } from '../../domain/models';
import { useRuntime } from '../../runtime/useRuntime';
import { useLocationAccess, useLocationPermission } from '../location/useLocationAccess';
import { useInstalledCodes } from '../packs/hooks/usePacks';
import { VoiceHelpSheet } from '../speech/components/VoiceHelpSheet';
import { createVoiceQuery, MISSING_VOICE_HINT } from '../speech/useSpeech';
import { type MissingRequirement, ReadinessView } from './ReadinessCard.view';

interface ReadinessCardProps {
  onAddLanguage: () => void;
  onDismiss?: () => void;
}

/** Shows whether a pack, its offline voice and the location permission are in place. */
export function ReadinessCard({ onAddLanguage, onDismiss }: ReadinessCardProps) {
  const { speaker } = useRuntime();
  const codes = useInstalledCodes();
  const voices = useQueries({ queries: codes.map(code => createVoiceQuery(speaker, code)) });
  const permission = useLocationPermission();
  const { requestPermission, openPermissionSettings } = useLocationAccess();
  const [helpCode, setHelpCode] = useState<LanguageCode | null>(null);

  const completedTitles: string[] = [];
  const missingRequirements: MissingRequirement[] = [];

  if (codes.length > 0) completedTitles.push('Phrases');
  else
    missingRequirements.push({
      icon: Download,
      title: 'Phrases',
      message: 'No language is downloaded yet',
      action: { title: 'Choose', onPress: onAddLanguage },
    });

  if (codes.length > 0 && voices.every(voice => voice.data)) completedTitles.push('Offline voice');
  for (const code of codes.filter((_, index) => voices[index]?.data === false)) {
    missingRequirements.push({
      icon: VolumeOff,
      title: `${LANGUAGES[code].name} voice`,
      message: MISSING_VOICE_HINT,
      action: { title: 'Add', onPress: () => setHelpCode(code) },
    });
  }

  if (permission === 'granted') {
    completedTitles.push('Location');
  } else if (permission) {
    const onPress =
      permission === 'denied' ? openPermissionSettings : () => void requestPermission();
    missingRequirements.push({
      icon: MapPinOff,
      title: 'Location',
      message: 'Lets Live find the place you’re in',
      action: { title: 'Allow', onPress },
    });
  }

  return (
    <>
      <ReadinessView
        completedTitles={completedTitles}
        missingRequirements={missingRequirements}
        onDismiss={onDismiss}
      />
      {helpCode && <VoiceHelpSheet code={helpCode} onClose={() => setHelpCode(null)} />}
    </>
  );
}
