import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';

function isOnlineState({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // The default reachability test sends requests to a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `NetInfo.fetch` returns the last event, and events are missed in the background.
    isOnline: () => NetInfo.refresh().then(isOnlineState, () => true),
    subscribe(listener) {
      // NetInfo also emits the current state, and changes of detail such as signal strength.
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(state => {
        const isOnline = isOnlineState(state);
        const hasChanged = wasOnline !== undefined && wasOnline !== isOnline;
        wasOnline = isOnline;
        if (hasChanged) listener();
      });
    },
  };
}
