import { useNavigation } from '@react-navigation/native';

import { useDevice } from '@/context/DeviceContext';
import { changeProfile } from '@/lib/api/account';
import { type Change, useChange } from '@/lib/api/cache';
import { discardDraft } from '@/lib/draft/state';
import { submitDraft } from '@/lib/draft/submit';
import type { Navigation } from '@/lib/routes';

import { useNotificationPermission } from './use-notification-permission';

/** The drafts on their way. A second tap can land before the button has been redrawn as busy. */
const sending = new Set<string>();

/** Posts a draft, with the phone that the account lacked if one is given, and opens the request. */
export function useSubmitDraft(draftId: string): Change<{ phone?: string }> {
  const { photoFiles } = useDevice();
  const navigation = useNavigation<Navigation>();
  const permission = useNotificationPermission();

  async function submit(phone?: string): Promise<void> {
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

  return useChange(
    async ({ phone }) => {
      if (sending.has(draftId)) return;
      sending.add(draftId);
      await submit(phone).finally(() => sending.delete(draftId));
    },
    { refreshes: ['requests'] },
  );
}
