import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../components/ui/Toast';
import { LANGUAGES } from '../../domain/languages';
import { PACK_FAILURE_MESSAGES } from '../../domain/PackError';
import type { PackEvent } from '../../store/packManager';
import { formatCount } from '../../utils/format';

export function announcePackEvent(event: PackEvent): void {
  const { name } = LANGUAGES[event.code];
  if (event.type !== 'installed') {
    const outcome =
      event.type === 'failed'
        ? 'didn’t download'
        : 'is ready, but its offline places didn’t download';
    showToast({
      tone: event.type === 'failed' ? 'danger' : 'warning',
      message: `${name} ${outcome}. ${PACK_FAILURE_MESSAGES[event.reason]}.`,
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
