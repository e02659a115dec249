import { phone as profilePhone } from '@racord/domain/schemas/fields';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { changeProfile } from '@/lib/api/account';
import { useApiMutation } from '@/lib/api/mutations';
import { changeDraft, getDraft } from '@/lib/draft/state';
import { finishUploads, submitDraft } from '@/lib/draft/submit';

interface Submission {
  post: UseMutationResult<void, Error, { profileLacksPhone: boolean }>;
  /** Set while the post waits for photos, and can still be called off. */
  callOff: (() => void) | undefined;
}

/** A profile's phone is Romanian, so the client's own foreign number goes with the request. */
async function keepOwnPhone(draftId: string): Promise<void> {
  const { hasContact, phone: typed } = getDraft(draftId);
  if (hasContact) return;
  const { data: phone } = profilePhone.safeParse(typed);
  if (phone) await changeProfile({ phone });
  else changeDraft(draftId, { hasContact: true, contactName: '' });
}

/** Sends a draft. `DraftWatcher` then opens its request, whether or not this screen is still there. */
export function useSubmitDraft(draftId: string): Submission {
  const { photoFiles } = useDevice();
  const [callOff, setCallOff] = useState<() => void>();

  const waitForPhotos = (): Promise<boolean> =>
    new Promise<boolean>((resolve, reject) => {
      setCallOff(() => () => resolve(false));
      finishUploads(photoFiles, draftId).then(() => resolve(true), reject);
    }).finally(() => setCallOff(undefined));

  const post = useApiMutation({
    async mutationFn({ profileLacksPhone }: { profileLacksPhone: boolean }) {
      if (!(await waitForPhotos())) return;
      if (profileLacksPhone) await keepOwnPhone(draftId);
      await submitDraft(photoFiles, draftId);
    },
    invalidates: ['requests', 'account'],
  });
  return { post, callOff };
}
