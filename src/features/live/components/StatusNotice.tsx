import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice, type NoticeProps } from '../../../components/ui/Notice';
import type { FallbackStatus } from '../state/selectors';

export interface StatusActions {
  onRetry: () => void;
  onRequestPermission: () => void;
  onOpenPermissionSettings: () => void;
  onOpenLocationSettings: () => void;
}

interface StatusNoticeProps {
  status: FallbackStatus;
  cityName: string | undefined;
  actions: StatusActions;
}

function getNotice({ status, cityName, actions }: StatusNoticeProps): NoticeProps {
  const retry = { title: 'Try again', onPress: actions.onRetry };
  const openSettings = { title: 'Open Settings', onPress: actions.onOpenPermissionSettings };
  const cityPrefix = cityName ? `You’re in ${cityName}. ` : '';
  const notices: Record<FallbackStatus, NoticeProps> = {
    locating: { tone: 'primary', message: 'Finding where you are…' },
    querying: { tone: 'primary', message: 'Looking up the places around you…' },
    notAsked: {
      tone: 'primary',
      icon: LocateFixed,
      message: 'With your location, Earshot opens the right phrases by itself.',
      action: { title: 'Allow location', onPress: actions.onRequestPermission },
    },
    denied: {
      tone: 'warning',
      icon: MapPinOff,
      message: 'Earshot isn’t allowed to use your location.',
      action: openSettings,
    },
    locationOff: {
      tone: 'warning',
      icon: LocateOff,
      message: 'Location is turned off on this phone.',
      action: { title: 'Turn on location', onPress: actions.onOpenLocationSettings },
    },
    timeout: {
      tone: 'warning',
      icon: TimerOff,
      message: 'Your phone couldn’t find its position in time.',
      action: retry,
    },
    imprecise: {
      tone: 'primary',
      icon: MapPin,
      message: `${cityPrefix}Your position is too rough to name a place.`,
      action: retry,
      secondaryAction: { ...openSettings, title: 'Check precise location' },
    },
    offline: {
      tone: 'warning',
      icon: WifiOff,
      message: 'You’re offline. Everything here still works.',
    },
    serviceFailure: {
      tone: 'warning',
      icon: CloudOff,
      message: 'Places couldn’t be looked up. Pick one below.',
      action: retry,
    },
    nothingNearby: {
      tone: 'primary',
      icon: MapPin,
      message: `${cityPrefix}There’s no place that Earshot knows right here.`,
      action: retry,
    },
  };
  return notices[status];
}

export function StatusNotice(props: StatusNoticeProps) {
  const notice = getNotice(props);
  useEffect(() => AccessibilityInfo.announceForAccessibility(notice.message), [notice.message]);
  return <Notice {...notice} />;
}
