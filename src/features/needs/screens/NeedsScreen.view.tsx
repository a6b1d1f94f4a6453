import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { FactRow } from '../../../components/ui/FactRow';
import { BackHeader } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import {
  DIETARY_CAUTION,
  DIETARY_RESTRICTIONS,
  RESTRICTION_KEYS,
} from '../../../domain/dietaryRestrictions';
import type { DietaryRestriction } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';

const GROUPS = [
  { kind: 'allergy', title: 'Allergies' },
  { kind: 'diet', title: 'Diets' },
] as const;

interface NeedsViewProps {
  restrictions: DietaryRestriction[];
  onToggle: (restriction: DietaryRestriction) => void;
  onBack: () => void;
}

export function NeedsView({ restrictions, onToggle, onBack }: NeedsViewProps) {
  return (
    <Screen header={<BackHeader title="My needs" onBack={onBack} />}>
      <ScreenScroll>
        <Card>
          <FactRow
            icon={WheatOff}
            tone="success"
            title="Pick them once"
            text="Wherever there’s food, these phrases come first, ready to show. Your choices stay on this phone."
          />
        </Card>
        {GROUPS.map(({ kind, title }) => (
          <View key={kind}>
            <SectionHeader title={title} />
            <View style={styles.chips}>
              {RESTRICTION_KEYS.filter(key => DIETARY_RESTRICTIONS[key]?.kind === kind).map(key => {
                const isChecked = restrictions.includes(key);
                return (
                  <Chip
                    key={key}
                    title={DIETARY_RESTRICTIONS[key]?.title ?? ''}
                    icon={isChecked ? Check : Plus}
                    isChecked={isChecked}
                    onPress={() => onToggle(key)}
                  />
                );
              })}
            </View>
          </View>
        ))}
        <View style={styles.caution}>
          <Notice tone="warning" icon={Info} message={DIETARY_CAUTION} />
        </View>
      </ScreenScroll>
      <ScreenFooter>
        <Button title="Done" onPress={onBack} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  caution: { marginTop: spacing.xl },
});
