import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// NetInfo would probe a Google address on iOS. Only our own server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Also reports a move from Wi-Fi to mobile data, during which the phone may never say it is offline. */
export function onNetworkChange(listener: () => void): () => void {
  let before: NetInfoState | undefined;
  return NetInfo.addEventListener((state) => {
    const changed = before
      ? state.type !== before.type || state.isConnected !== before.isConnected
      : state.isConnected === false;
    before = state;
    if (changed) listener();
  });
}

/** React Query's `focusManager` is the app's one source for "in front". */
export function watchAppState(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}
