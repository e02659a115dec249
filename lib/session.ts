import type { Profile } from '@racord/domain/schemas/accounts';
import { create } from 'zustand';

import type { Destination } from './routes';

/** Enough to open the right screens with no network. */
export interface Account extends Pick<Profile, 'id' | 'role' | 'isPublished'> {
  token: string;
}

export interface SessionState {
  account?: Account;
  /** The server refused the token, so the app opens at Sign-in. */
  expired?: boolean;
  /** Where the person was heading when they were asked to sign in. */
  heading?: Destination | 'posting';
}

export const useSession = create<SessionState>(() => ({}));

export function useAccount(): Account | undefined {
  return useSession(({ account }) => account);
}
