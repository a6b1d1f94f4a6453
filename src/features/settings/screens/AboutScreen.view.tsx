import Languages from 'lucide-react-native/icons/languages';
import Map from 'lucide-react-native/icons/map';
import PenLine from 'lucide-react-native/icons/pen-line';
import Shapes from 'lucide-react-native/icons/shapes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import type { Fact } from '../../../components/ui/FactRow';
import { BackHeader } from '../../../components/ui/Header';
import { Logo } from '../../../components/ui/Logo';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { FactGroup } from '../components/FactGroup';

const CONTENT_FACTS: Fact[] = [
  {
    icon: PenLine,
    title: 'Model-written and model-reviewed',
    text: 'AI language models wrote and reviewed the phrases, replies, pronunciations and notes. No native speaker has reviewed them.',
  },
  {
    icon: Languages,
    tone: 'violet',
    title: 'European varieties',
    text: 'The Portuguese is that of Portugal, and the Spanish is that of Spain.',
  },
  {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'Replies are examples',
    text: 'Prices, times and platforms in a reply are not facts. Venues change, and Earshot can’t tell you that food is safe.',
  },
];

const CREDITS: Fact[] = [
  {
    icon: Map,
    tone: 'neutral',
    title: 'Places',
    text: '© OpenStreetMap contributors, under the Open Database Licence. See openstreetmap.org/copyright. Some positions come from Wikidata, Wikipedia, Wikivoyage, GeoNames and Trainline.',
  },
  {
    icon: Type,
    tone: 'neutral',
    title: 'Pretendard',
    text: '© Kil Hyung-jin, under the SIL Open Font Licence 1.1.',
  },
  {
    icon: Shapes,
    tone: 'neutral',
    title: 'Lucide icons',
    text: '© Lucide contributors, under the ISC Licence.',
  },
];

export function AboutView({ version, onBack }: { version: string; onBack: () => void }) {
  return (
    <Screen header={<BackHeader title="About" onBack={onBack} />}>
      <ScreenScroll>
        <Card style={styles.identity}>
          <Logo size={64} />
          <Text variant="title" style={styles.name}>
            Earshot
          </Text>
          <Text variant="small" color="textMuted">
            Version {version}
          </Text>
        </Card>
        <FactGroup title="The content" facts={CONTENT_FACTS} />
        <FactGroup title="Credits" facts={CREDITS} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.xl },
  name: { marginTop: spacing.m },
});
