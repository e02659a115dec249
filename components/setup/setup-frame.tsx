import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { type StepContent, StepScreen } from '@/components/ui/step-screen';
import { useDevice } from '@/context/DeviceContext';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useOwnInstaller } from '@/lib/api/installers';
import { markPublished } from '@/lib/auth/lifecycle';
import { clearSetup, followProfile, useSetup } from '@/lib/installer-setup';
import { type Navigation, SETUP_STEPS } from '@/lib/routes';
import { useAccount } from '@/lib/session';
import { showToast } from '@/lib/toasts';

import { AccountMenu } from './account-menu';

/** Once there is a profile, the hours have a screen of their own. */
const EDIT_STEPS = SETUP_STEPS.filter((step) => step !== 'SetupHours');

/** Setup is over when the server says so, on whichever step the person then is. */
function useSetupEnding(isNew: boolean): void {
  const { t } = useWords();
  const device = useDevice();
  const navigation = useNavigation<Navigation>();
  const permission = useNotificationPermission();
  const profile = useProfile().data;
  const isOver = useIsFocused() && isNew && profile?.isPublished;

  const leave = useEffectEvent(() => {
    const { sent } = useSetup.getState();
    const asksForCode = sent && !profile?.emailConfirmed;
    if (!sent) showToast(t('setup.publishedElsewhere'));
    void markPublished(device);
    navigation.reset({
      routes: asksForCode ? [{ name: 'Tabs' }, { name: 'EmailConfirm' }] : [{ name: 'Tabs' }],
    });
    permission.offerOnce();
    clearSetup();
  });
  useEffect(() => {
    if (isOver) leave();
  }, [isOver]);
}

/** One step of setup, or of editing the published profile. */
export function SetupFrame(content: StepContent): ReactNode {
  const isNew = !useAccount()?.isPublished;
  const published = useOwnInstaller().data;
  useSetupEnding(isNew);
  useEffect(() => {
    if (published) followProfile(published);
  }, [published]);
  return (
    <StepScreen
      steps={isNew ? SETUP_STEPS : EDIT_STEPS}
      action={isNew && <AccountMenu />}
      {...content}
    />
  );
}
