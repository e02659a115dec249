import { profile } from '@racord/domain/schemas/accounts';
import { z } from 'zod';
import { create } from 'zustand';

import type { Destination } from './routes';

/** Enough to open the right screens with no network. */
export const savedAccount = profile
  .pick({ id: true, role: true, isPublished: true })
  .extend({ token: z.string() });
export type Account = z.output<typeof savedAccount>;

export interface SessionState {
  account?: Account;
  /** The server refused the token, so the app opens at Sign-in. */
  expired?: boolean;
  /** Where the person was heading when they were asked to sign in. */
  heading?: Destination;
}

export const useSession = create<SessionState>(() => ({}));

export function useAccount(): Account | undefined {
  return useSession(({ account }) => account);
}
