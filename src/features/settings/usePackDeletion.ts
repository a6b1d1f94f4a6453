import { useState } from 'react';
import { showToast } from '../../components/ui/Toast';
import { LANGUAGES } from '../../domain/languages';
import type { LanguageCode } from '../../domain/models';
import { useRuntime } from '../../runtime/useRuntime';
import { useFavourites } from '../phrases/hooks/useFavourites';
import type { DeletePackDialogProps } from './components/DeletePackDialog';

export function usePackDeletion() {
  const { packManager, settingsStore } = useRuntime();
  const { data: favourites } = useFavourites();
  const [code, setCode] = useState<LanguageCode | null>(null);

  /** The id of a slot list starts with its language code. */
  function clearRecentValues(deletedCode: LanguageCode) {
    const entries = Object.entries(settingsStore.getState().recentSlotValues);
    const keptEntries = entries.filter(([listId]) => !listId.startsWith(`${deletedCode}.`));
    settingsStore.setState({ recentSlotValues: Object.fromEntries(keptEntries) });
  }

  function deletePack(deletedCode: LanguageCode) {
    const { name } = LANGUAGES[deletedCode];
    setCode(null);
    packManager.removePack(deletedCode).then(
      () => {
        clearRecentValues(deletedCode);
        showToast({ tone: 'success', message: `${name} deleted` });
      },
      () => showToast({ tone: 'danger', message: `${name} couldn’t be deleted` }),
    );
  }

  const dialog: DeletePackDialogProps | null =
    code && favourites
      ? {
          code,
          favouriteCount: favourites.filter(({ phrase }) => phrase.languageCode === code).length,
          onConfirm: () => deletePack(code),
          onCancel: () => setCode(null),
        }
      : null;
  return { requestDeletion: setCode, dialog };
}
