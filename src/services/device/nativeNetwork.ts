import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {NetworkService} from './types';

function isReconnection(previous: NetInfoState, current: NetInfoState): boolean {
  if (!current.isConnected) {
    return false;
  }
  // Android reports this when a connected network starts to work, as after a Wi-Fi login page.
  const becameReachable = current.isInternetReachable === true && !previous.isInternetReachable;
  return !previous.isConnected || current.type !== previous.type || becameReachable;
}

export function createNativeNetwork(): NetworkService {
  // By default NetInfo polls a Google address on iOS. The sync loop's own requests are the test.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    onReconnect(listener) {
      // NetInfo's first call reports the current state, which is not a change.
      let previous: NetInfoState | null = null;
      return NetInfo.addEventListener(current => {
        const hasReconnected = previous !== null && isReconnection(previous, current);
        previous = current;
        if (hasReconnected) {
          listener();
        }
      });
    },
  };
}
