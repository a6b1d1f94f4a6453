import BookA from 'lucide-react-native/icons/book-a';
import Ear from 'lucide-react-native/icons/ear';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Card } from '../../../components/ui/Card';
import { FactRow } from '../../../components/ui/FactRow';
import { ScreenScroll } from '../../../components/ui/Screen';
import { Stack } from '../../../components/ui/Stack';

export function SearchTips({ languageName }: { languageName: string }) {
  return (
    <ScreenScroll keyboardShouldPersistTaps="handled">
      <Card>
        <Stack gap="l">
          <FactRow
            icon={MessageCircle}
            title="Something to say"
            text="Type it in your own words, such as “table for 5” or “lost my passport”."
          />
          <FactRow
            icon={Ear}
            tone="success"
            title="Something you heard"
            text={`Type it in ${languageName}, or as it sounded. Accents don’t matter.`}
          />
          <FactRow
            icon={BookA}
            tone="warning"
            title="Something you read"
            text="Type a dish, a sign or a number, in either language."
          />
          <FactRow
            icon={MapPin}
            tone="violet"
            title="Somewhere you’re going"
            text="Type the name of a venue or a city."
          />
        </Stack>
      </Card>
    </ScreenScroll>
  );
}
