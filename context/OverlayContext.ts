import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { create } from 'zustand';

/** The ids of the open overlays, with the top one last. */
export const useOpenOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The id of the overlay that a component is in. */
export const OverlayContext = createContext<string | undefined>(undefined);

/** Whether no other screen or overlay covers this one. */
export function useIsOnTop(): boolean {
  const own = use(OverlayContext);
  const isUncovered = useOpenOverlays(({ ids }) => ids.at(-1) === own);
  return useIsFocused() && isUncovered;
}
