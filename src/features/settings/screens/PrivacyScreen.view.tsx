import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Headphones from 'lucide-react-native/icons/headphones';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import type { Fact } from '../../../components/ui/FactRow';
import { BackHeader } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { RETENTION_DAYS } from '../../../database/practiceRepository';
import { FactGroup } from '../components/FactGroup';

const SENT_FACTS: Fact[] = [
  {
    icon: MapPin,
    title: 'A rounded position',
    text: 'While Live is open, at most every 30 seconds, Earshot’s server gets your position to about 10 metres and your search radius. Like every server it sees your internet address. It keeps none of this.',
  },
  {
    icon: Download,
    title: 'Language downloads',
    text: 'The same server is asked for the list of languages and for the ones you download, with the places of their whole countries. These requests don’t include your position.',
  },
];

const LOCAL_FACTS: Fact[] = [
  {
    icon: MapPin,
    tone: 'success',
    title: 'Your exact position',
    text: 'Live follows it while on screen. Essentials may read it for the local emergency numbers, and Ready to travel to check that location works. It is never stored, and Earshot keeps no list of places that you have been.',
  },
  {
    icon: Star,
    tone: 'warning',
    title: 'Favourites, cards and settings',
    text: 'Earshot never sends these, or your searches. A card leaves only when you share it. Your phone’s own backup may include the widget’s phrases.',
  },
  {
    icon: Headphones,
    tone: 'violet',
    title: 'Practice history',
    text: `Your review progress, and the phrases you played on your last ${RETENTION_DAYS} days of use, choose what Today asks. Recent names and addresses typed into phrases are kept to offer again. Your review schedule and recent fill-in choices stay until you clear them here.`,
  },
];

interface PrivacyViewProps {
  isFlagSet: boolean;
  isFlagCloudBacked: boolean;
  onClearHistory: () => void;
  /** Absent in a development build without a policy URL. */
  onOpenPolicy?: () => void;
  onBack: () => void;
}

export function PrivacyView({
  isFlagSet,
  isFlagCloudBacked,
  onClearHistory,
  onOpenPolicy,
  onBack,
}: PrivacyViewProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const flagFact: Fact = {
    icon: Cloud,
    title: `Access flag: ${isFlagSet ? 'set' : 'not set'}`,
    text: `A yes or no and a date, set when your first language is ready. ${isFlagCloudBacked ? 'It syncs through your own iCloud and holds' : 'It holds'} nothing personal.`,
  };
  return (
    <Screen header={<BackHeader title="Privacy" onBack={onBack} />}>
      <ScreenScroll>
        <Notice
          tone="success"
          icon={ShieldCheck}
          title="Nothing identifies you"
          message="Earshot has no accounts, analytics, tracking or advertising identifiers."
        />
        <FactGroup
          title="What leaves this phone"
          facts={isFlagCloudBacked ? [...SENT_FACTS, flagFact] : SENT_FACTS}
        />
        <FactGroup
          title="What stays on this phone"
          facts={isFlagCloudBacked ? LOCAL_FACTS : [flagFact, ...LOCAL_FACTS]}
        >
          <Button
            title="Clear practice history"
            variant="destructive"
            onPress={() => setIsConfirming(true)}
          />
        </FactGroup>
        {onOpenPolicy && (
          <Button
            title="Privacy policy and contact"
            hint="Opens in your browser"
            icon={ExternalLink}
            variant="plain"
            onPress={onOpenPolicy}
          />
        )}
      </ScreenScroll>
      {isConfirming && (
        <ConfirmDialog
          title="Clear practice history?"
          message="Today starts again from zero, and recent names and addresses typed into phrases are forgotten. Favourites and cards stay."
          confirmTitle="Clear"
          onConfirm={() => {
            setIsConfirming(false);
            onClearHistory();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
