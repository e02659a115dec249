import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const useIsInTab = (): boolean => use(TabBarLayoutContext) !== undefined;

/** The room to leave for the home bar. Under a tab, the tab bar has already left it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInTab() ? 0 : bottom;
}
