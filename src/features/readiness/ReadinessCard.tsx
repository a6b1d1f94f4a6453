import { useQueries } from '@tanstack/react-query';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { LANGUAGES } from '../../domain/languages';
import type { LanguageCode } from '../../domain/models';
import { useRuntime } from '../../runtime/useRuntime';
import { useInstalledCodes } from '../packs/hooks/usePacks';
import { VoiceHelpSheet } from '../speech/components/VoiceHelpSheet';
import { createVoiceQuery, MISSING_VOICE_HINT } from '../speech/useSpeech';
import { ReadinessView } from './ReadinessCard.view';
import { useLocationRequirement } from './useLocationRequirement';
import { usePackRequirements } from './usePackRequirements';

interface ReadinessCardProps {
  onAddLanguage: () => void;
  onDismiss?: () => void;
}

/** Shows whether every chosen pack, its offline voice and a usable location are in place. */
export function ReadinessCard({ onAddLanguage, onDismiss }: ReadinessCardProps) {
  const { speaker } = useRuntime();
  const codes = useInstalledCodes();
  const packs = usePackRequirements(onAddLanguage);
  const voices = useQueries({ queries: codes.map(code => createVoiceQuery(speaker, code)) });
  const locationRequirement = useLocationRequirement();
  const [helpCode, setHelpCode] = useState<LanguageCode | null>(null);

  const voiceRequirements = codes
    .filter((_, index) => voices[index]?.data === false)
    .map(code => ({
      icon: VolumeOff,
      title: `${LANGUAGES[code].name} voice`,
      message: MISSING_VOICE_HINT,
      action: { title: 'Add', onPress: () => setHelpCode(code) },
    }));
  const completedTitles = [
    packs.requirements.length === 0 && 'Phrases',
    codes.length > 0 && voices.every(voice => voice.data) && 'Offline voice',
    locationRequirement === null && 'Location',
  ].filter(title => title !== false);

  return (
    <>
      <ReadinessView
        completedTitles={completedTitles}
        missingRequirements={[
          ...packs.requirements,
          ...voiceRequirements,
          ...(locationRequirement ? [locationRequirement] : []),
        ]}
        isPending={
          packs.isDownloading ||
          locationRequirement === undefined ||
          voices.some(voice => voice.isPending)
        }
        onDismiss={onDismiss}
      />
      {helpCode && <VoiceHelpSheet code={helpCode} onClose={() => setHelpCode(null)} />}
    </>
  );
}
