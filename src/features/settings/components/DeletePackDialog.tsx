import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { formatCount, formatList } from '../../../utils/format';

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
  const removedItems = [
    'its phrases',
    ...(favouriteCount > 0 ? [`your ${formatCount(favouriteCount, 'favourite')}`] : []),
    'your practice history',
    'the names and addresses you typed into it',
  ];
  return (
    <ConfirmDialog
      title={`Delete ${LANGUAGES[code].name}?`}
      message={`This removes ${formatList(removedItems)}. You can download the language again.`}
      confirmTitle="Delete"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
