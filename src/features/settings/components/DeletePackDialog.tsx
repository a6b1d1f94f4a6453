import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { formatCount } from '../../../utils/format';

export interface DeletePackDialogProps {
  code: LanguageCode;
  favouriteCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletePackDialog({
  code,
  favouriteCount,
  onConfirm,
  onCancel,
}: DeletePackDialogProps) {
  const removedItems =
    favouriteCount > 0
      ? `its phrases and your ${formatCount(favouriteCount, 'favourite')}`
      : 'its phrases';
  return (
    <ConfirmDialog
      title={`Delete ${LANGUAGES[code].name}?`}
      message={`This removes ${removedItems} from this phone. You can download the language again.`}
      confirmTitle="Delete"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
