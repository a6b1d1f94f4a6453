import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { Notice } from '../../../components/ui/Notice';
import type { LanguageCode } from '../../../domain/models';
import { MISSING_VOICE_HINT, useIsVoiceMissing } from '../useSpeech';
import { VoiceHelpSheet } from './VoiceHelpSheet';

/** Renders nothing while the language has a voice. */
export function MissingVoiceNotice({ code, title }: { code: LanguageCode; title?: string }) {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  if (!useIsVoiceMissing(code)) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon={VolumeOff}
        title={title}
        message={MISSING_VOICE_HINT}
        action={{ title: 'How to add a voice', onPress: () => setIsHelpOpen(true) }}
      />
      {isHelpOpen && <VoiceHelpSheet code={code} onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
