import Languages from 'lucide-react-native/icons/languages';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Stack } from '../../../components/ui/Stack';
import { usePackActions } from '../hooks/usePackActions';
import { useStartedPacks } from '../hooks/useStartedPacks';
import type { LanguagePack } from '../languagePacks';
import { PackList } from './PackList';
import type { PackActions } from './PackRow';

interface NoPackViewProps extends PackActions {
  packs: LanguagePack[];
  onAddLanguage: () => void;
}

export function NoPackView({ packs, onAddLanguage, ...actions }: NoPackViewProps) {
  const isDownloading = packs.some(pack => pack.state === 'downloading');
  return (
    <Stack>
      <PackList packs={packs} {...actions} />
      <EmptyState
        icon={Languages}
        title={isDownloading ? 'Your phrases are on their way' : 'Load a language to start'}
        message="Download a language once. Phrases and replies then work without a connection."
        action={isDownloading ? undefined : { title: 'Choose a language', onPress: onAddLanguage }}
      />
    </Stack>
  );
}

/** Replaces the content while no pack is installed. Only this part re-renders on progress. */
export function NoPackState({ onAddLanguage }: { onAddLanguage: () => void }) {
  return (
    <NoPackView packs={useStartedPacks()} onAddLanguage={onAddLanguage} {...usePackActions()} />
  );
}
