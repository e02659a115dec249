import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { create } from 'zustand';

/** The ids of the open overlays, with the top one last. */
export const useOpenOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The id of the overlay that a component is in. */
export const OverlayContext = createContext<string | undefined>(undefined);

/** Like `useIsFocused`, but also for the screens that stand in for the whole navigator. */
export function useIsScreenInFront(): boolean {
  const screen = use(NavigationContext);
  function subscribe(onChange: () => void): () => void {
    const stops = [screen?.addListener('focus', onChange), screen?.addListener('blur', onChange)];
    return () => stops.forEach((stop) => stop?.());
  }
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}

/** Whether no other screen or overlay covers this one. */
export function useIsOnTop(): boolean {
  const own = use(OverlayContext);
  const isUncovered = useOpenOverlays(({ ids }) => ids.at(-1) === own);
  return useIsScreenInFront() && isUncovered;
}
