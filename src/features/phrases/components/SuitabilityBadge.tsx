import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge } from '../../../components/ui/Badge';
import type { Suitability } from '../../../domain/models';

/** Each label describes one reply. None may claim that a dish or a venue is safe. */
export const SUITABILITY_STYLES = {
  suitable: { text: 'They say it’s suitable', tone: 'success', icon: CircleCheck },
  unsuitable: { text: 'Unsuitable', tone: 'danger', icon: TriangleAlert },
  unknown: { text: 'Not known', tone: 'warning', icon: CircleQuestionMark },
} as const;

export function SuitabilityBadge({ suitability }: { suitability: Suitability }) {
  return <Badge {...SUITABILITY_STYLES[suitability]} />;
}
