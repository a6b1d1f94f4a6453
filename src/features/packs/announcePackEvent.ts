import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../components/ui/Toast';
import { LANGUAGES } from '../../domain/languages';
import { PACK_FAILURE_MESSAGES } from '../../domain/PackError';
import type { PackEvent } from '../../store/packManager';
import { formatCount } from '../../utils/format';

const FAILURE_OUTCOMES = {
  failed: 'didn’t download',
  updateFailed: 'didn’t update, and still works',
  placeIndexFailed: 'is ready, but its offline places didn’t download',
};

export function announcePackEvent(event: PackEvent): void {
  const { name } = LANGUAGES[event.code];
  if (event.type !== 'installed') {
    showToast({
      tone: event.type === 'failed' ? 'danger' : 'warning',
      message: `${name} ${FAILURE_OUTCOMES[event.type]}. ${PACK_FAILURE_MESSAGES[event.reason]}.`,
    });
  } else if (event.withdrawnCount > 0) {
    showToast({
      tone: 'warning',
      message: `The ${name} update withdrew ${formatCount(event.withdrawnCount, 'favourite')}`,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(`${name} is ready`);
  }
}
