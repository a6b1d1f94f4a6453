import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScreenScroll } from '../../../components/ui/Screen';

export function MissingContent({ onBack }: { onBack: () => void }) {
  return (
    <ScreenScroll>
      <EmptyState
        icon={SearchX}
        tone="warning"
        title="No longer on this phone"
        message="Its language was deleted, or an update withdrew it. You can download languages in Settings."
        action={{ title: 'Go back', onPress: onBack }}
      />
    </ScreenScroll>
  );
}
