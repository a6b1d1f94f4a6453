import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge } from '../../../components/ui/Badge';

export function UnsuitableBadge() {
  return <Badge text="Unsuitable" tone="danger" icon={TriangleAlert} />;
}
