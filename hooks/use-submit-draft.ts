import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { changeProfile } from '@/lib/api/account';
import { useApiMutation } from '@/lib/api/mutations';
import { discardDraft } from '@/lib/draft/state';
import { finishUploads, submitDraft } from '@/lib/draft/submit';
import type { Navigation } from '@/lib/routes';

import { useNotificationPermission } from './use-notification-permission';

/** The drafts on their way. A second tap can land before the button has been redrawn as busy. */
const sending = new Set<string>();

interface Submission {
  post: UseMutationResult<unknown, Error, { phone?: string }>;
  /** Set while the post waits for photos, and can still be called off. */
  callOff: (() => void) | undefined;
}

/** Posts a draft, with the phone that the account lacked if one is given, and opens the request. */
export function useSubmitDraft(draftId: string): Submission {
  const { photoFiles } = useDevice();
  const navigation = useNavigation<Navigation>();
  const permission = useNotificationPermission();
  const [callOff, setCallOff] = useState<() => void>();

  const waitForPhotos = (): Promise<boolean> =>
    new Promise<boolean>((resolve, reject) => {
      setCallOff(() => () => resolve(false));
      finishUploads(photoFiles, draftId).then(() => resolve(true), reject);
    }).finally(() => setCallOff(undefined));

  async function submit(phone?: string): Promise<void> {
    if (!(await waitForPhotos())) return;
    if (phone) await changeProfile({ phone });
    const { id } = await submitDraft(photoFiles, draftId);
    navigation.reset({
      routes: [
        { name: 'Tabs', state: { routes: [{ name: 'requests' }] } },
        { name: 'Request', params: { id } },
      ],
    });
    await discardDraft(photoFiles, draftId);
    permission.offerOnce();
  }

  const post = useApiMutation({
    mutationFn: async ({ phone }: { phone?: string }) => {
      if (sending.has(draftId)) return;
      sending.add(draftId);
      await submit(phone).finally(() => sending.delete(draftId));
    },
    invalidates: ['requests'],
  });
  return { post, callOff };
}
