import { useRuntime } from '../../../runtime/useRuntime';
import type { PackActions } from '../components/PackRow';

export function usePackActions(): PackActions {
  const { packManager } = useRuntime();
  return {
    onDownload: code => void packManager.downloadPack(code),
    onCancel: code => void packManager.cancelDownload(code),
  };
}
