import { type SkipToken, skipToken } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { codeOf, isRefusal, toastFailure } from '@/lib/api/failure';
import { useSession } from '@/lib/session';
import { dismissToast } from '@/lib/toasts';

/** These run only while the screen is open. What must happen regardless belongs to the mutation. */
export interface SubmitCallbacks<Data> {
  onSuccess?: (data: Data) => unknown;
  /** Shows the server's refusal in place of a toast. */
  onRefusal?: (refusal: unknown) => void;
  onSettled?: () => void;
}

export interface Submittable<Data, Variables> {
  mutateAsync: (variables: Variables) => Promise<Data>;
}

const currentToken = (): string | undefined => useSession.getState().account?.token;

/**
 * The one way in which a screen sends a mutation: gives the press handler.
 *
 * `readVariables` reads what is on screen, or gives `skipToken` if that is not valid. The toast's
 * Retry presses again, so it never sends older values, and it goes when the screen does.
 * A press while the last is under way does nothing.
 */
export function useSubmit<Data, Variables, Args extends unknown[] = []>(
  mutation: Submittable<Data, Variables>,
  readVariables: (
    ...args: Args
  ) => NoInfer<Variables> | SkipToken | Promise<NoInfer<Variables> | SkipToken>,
  callbacks: SubmitCallbacks<Data> = {},
): (...args: Args) => void {
  const given = { mutation, readVariables, ...callbacks };
  /** Undefined once the screen has gone. */
  const onScreen = useRef<typeof given>(undefined);
  const busy = useRef(false);
  const toastId = useRef(0);

  useEffect(() => {
    onScreen.current = given;
    return () => void (onScreen.current = undefined);
  });
  useEffect(() => () => dismissToast(toastId.current), []);

  function showFailure(failure: unknown, retry: () => void): void {
    const { current: screen } = onScreen;
    if (screen?.onRefusal && isRefusal(failure)) screen.onRefusal(failure);
    else if (screen && !isRefusal(failure)) toastId.current = toastFailure(failure, retry);
    else toastFailure(failure);
  }

  async function send(screen: typeof given, args: Args): Promise<void> {
    const token = currentToken();
    const variables = await screen.readVariables(...args);
    if (variables === skipToken || currentToken() !== token) return;
    dismissToast();
    await screen.mutation.mutateAsync(variables).then(
      (data) => onScreen.current?.onSuccess?.(data),
      (failure: unknown) => {
        const stillMatters = currentToken() === token && codeOf(failure) !== 'cancelled';
        if (stillMatters) showFailure(failure, () => submit(...args));
      },
    );
    onScreen.current?.onSettled?.();
  }

  function submit(...args: Args): void {
    if (busy.current || !onScreen.current) return;
    busy.current = true;
    void send(onScreen.current, args)
      .catch(toastFailure)
      .finally(() => (busy.current = false));
  }

  return submit;
}
