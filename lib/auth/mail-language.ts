/** Mail follows a language that a signed-in person chooses, and not that of whichever phone they use. */
import { language } from '@racord/domain/schemas/accounts';
import type { Language } from '@racord/domain/wording/languages';
import { z } from 'zod';

import { changeProfile } from '../api/account';
import { createSavedStore } from '../saved-state';
import { useSession } from '../session';

const useMailLanguage = createSavedStore(
  {
    name: 'mail-language',
    personal: true,
    version: 1,
    schema: z.object({ unsent: language.optional() }),
  },
  {},
);

/** Sends the choice, if one is waiting. If that fails, the next connection tries again. */
export async function shareLanguage(): Promise<void> {
  const { unsent } = useMailLanguage.getState();
  if (!unsent) return;
  await changeProfile({ language: unsent }).then(
    () =>
      useMailLanguage.setState((state) =>
        state.unsent === unsent ? { unsent: undefined } : state,
      ),
    () => undefined,
  );
}

export async function chooseMailLanguage(chosen: Language): Promise<void> {
  if (!useSession.getState().account) return;
  useMailLanguage.setState({ unsent: chosen });
  await shareLanguage();
}
