import { useSetDeclined } from '@/lib/api/request-steps';

import { useSubmit } from './use-submit';

interface Decline {
  isPending: boolean;
  submit: (requestId: string) => void;
}

/** The press handler of "Not for me", or with `declined` false, of its undo. */
export function useDecline(declined: boolean, onSuccess?: () => void): Decline {
  const mutation = useSetDeclined();
  const submit = useSubmit(mutation, (id: string) => ({ id, declined }), { onSuccess });
  return { isPending: mutation.isPending, submit };
}
