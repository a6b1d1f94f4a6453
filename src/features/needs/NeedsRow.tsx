import WheatOff from 'lucide-react-native/icons/wheat-off';
import { RowGroup } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import type { DietaryRestriction } from '../../database/models';
import { describeRestrictions } from './dietaryRestrictions';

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
        leading={<IconTile icon={WheatOff} tone="reply" />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
