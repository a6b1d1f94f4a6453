import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { LANGUAGES } from '../../domain/languages';
import type { LanguageCode } from '../../domain/models';
import { PACK_FAILURE_MESSAGES } from '../../domain/PackError';
import { usePackActions } from '../packs/hooks/usePackActions';
import { useLanguagePacks } from '../packs/hooks/usePacks';
import type { MissingRequirement } from './ReadinessCard.view';

/** A failed update is no requirement, because the installed version still works. */
export function usePackRequirements(onAddLanguage: () => void) {
  const { onDownload } = usePackActions();
  const packs = useLanguagePacks();
  // A retried row stays during its download, so that no other control moves under the finger.
  const [retriedCodes, setRetriedCodes] = useState<LanguageCode[]>([]);
  const missingPacks = packs.filter(pack => pack.installedVersion === null);

  const requirements = missingPacks.flatMap<MissingRequirement>(
    ({ code, state, failureReason }) => {
      const requirement = { icon: Download, title: `${LANGUAGES[code].name} phrases` };
      if (state === 'downloading' && retriedCodes.includes(code))
        return { ...requirement, message: 'Downloading' };
      if (!failureReason) return [];

      const retryDownload = () => {
        setRetriedCodes(codes => [...codes, code]);
        onDownload(code);
      };
      const message = `Not downloaded. ${PACK_FAILURE_MESSAGES[failureReason]}.`;
      return { ...requirement, message, action: { title: 'Retry', onPress: retryDownload } };
    },
  );
  if (requirements.length === 0 && missingPacks.length === packs.length) {
    requirements.push({
      icon: Download,
      title: 'Phrases',
      message: 'No language is downloaded yet',
      action: { title: 'Choose', onPress: onAddLanguage },
    });
  }
  return { requirements, isDownloading: missingPacks.some(pack => pack.state === 'downloading') };
}
