/** What every resource's mutation hooks are made from. Screens send them through `useSubmit`. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { invalidateQueries, type Resource } from './cache';
import { codeOf } from './failure';

interface ApiMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables) => Promise<Data>;
  /**
   * Asks the server whether a failed call did its work after all: its reply may have been lost, or
   * it may have been refused because an earlier try got through. It gives the result if so, and
   * otherwise undefined. A call that is harmless to repeat needs none.
   */
  recover?: (variables: Variables, failure: unknown) => Promise<Data | undefined>;
  /** Invalidated after a failure too, which may mean that the screen was out of date. */
  invalidates?: Resource[];
  /** Runs even if the screen has been left meanwhile. */
  onSuccess?: (data: Data, variables: Variables) => unknown;
}

/** These say nothing about what the server holds. */
const NEVER_TRIED = ['offline', 'cancelled', 'not_signed_in', 'invalid_input'];

export function useApiMutation<Data, Variables = void>({
  mutationFn,
  recover,
  invalidates = [],
  onSuccess,
}: ApiMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  return useMutation({
    mutationFn: (variables) =>
      mutationFn(variables).catch(async (failure: unknown) => {
        if (NEVER_TRIED.includes(codeOf(failure))) throw failure;
        const recovered = await recover?.(variables, failure).catch(() => undefined);
        if (recovered === undefined) throw failure;
        return recovered;
      }),
    onSuccess,
    onSettled: () => void invalidateQueries(...invalidates),
  });
}
