import type { Alert } from '@racord/domain/schemas/alerts';
import { create } from 'zustand';

/** The alerts on the in-app banner, newest first. */
export const useBanner = create<{ alerts: Alert[] }>(() => ({ alerts: [] }));

export function addToBanner(fresh: Alert[]): void {
  useBanner.setState(({ alerts }) => ({ alerts: [...fresh, ...alerts] }));
}

export function dismissBanner(): void {
  useBanner.setState({ alerts: [] });
}
