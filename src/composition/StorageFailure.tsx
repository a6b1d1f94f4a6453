import { FailureView } from '../components/ErrorBoundary';
import { getFailureReason } from '../domain/PackError';
import { EmergencyNumbers } from '../features/essentials/components/EmergencyNumbers';
import { isCorruptionError } from '../services/Database';

interface StorageFailureProps {
  error: unknown;
  onRetry: () => void;
  onRebuild: () => void;
}

export function StorageFailure({ error, onRetry, onRebuild }: StorageFailureProps) {
  const failure = isCorruptionError(error)
    ? {
        title: 'Earshot’s storage is damaged',
        message:
          'Rebuilding keeps your settings, your cards and any favourites that can still be read. You’ll need a connection to download your languages again.',
        actionTitle: 'Rebuild storage',
        onRetry: onRebuild,
      }
    : {
        title: 'Earshot couldn’t start',
        message:
          getFailureReason(error) === 'storageFull'
            ? 'This phone is full. Free up some space, then try again.'
            : 'It couldn’t open its storage. Try again, or restart this phone.',
        actionTitle: 'Try again',
        onRetry,
      };
  return (
    <FailureView {...failure}>
      <EmergencyNumbers />
    </FailureView>
  );
}
