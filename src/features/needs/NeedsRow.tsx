import WheatOff from 'lucide-react-native/icons/wheat-off';
import { RowGroup } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { describeRestrictions } from '../../domain/dietaryRestrictions';
import type { DietaryRestriction } from '../../domain/models';

export function NeedsRow({
  restrictions,
  onPress,
}: {
  restrictions: DietaryRestriction[];
  onPress: () => void;
}) {
  return (
    <RowGroup>
      <ListRow
        title="My needs"
        subtitle={describeRestrictions(restrictions)}
        leading={<IconTile icon={WheatOff} tone="success" />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
