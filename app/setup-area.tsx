import { installerInput } from '@racord/domain/schemas/installers';
import { skipToken } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { LocationFields } from '@/components/places/location-fields';
import { Button } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { StepScreen } from '@/components/ui/step-screen';
import { useDevice } from '@/context/DeviceContext';
import { useLocate } from '@/hooks/use-locate';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { usePublishProfile } from '@/lib/api/publishing';
import { markPublished } from '@/lib/auth/lifecycle';
import { changeSetup, clearSetup, useSetup } from '@/lib/installer-setup';
import { pinAt } from '@/lib/places';
import { type ScreenProps, SETUP_STEPS } from '@/lib/routes';
import { useAccount } from '@/lib/session';
import { showToast } from '@/lib/toasts';

const RADII_KM = [5, 10, 15, 25, 35, 50, 75, 100];

export default function SetupAreaScreen({ navigation }: ScreenProps<'SetupArea'>): ReactNode {
  const { t } = useWords();
  const device = useDevice();
  const isNew = !useAccount()?.isPublished;
  const emailConfirmed = useProfile().data?.emailConfirmed;
  const permission = useNotificationPermission();
  const setup = useSetup();
  const publish = usePublishProfile();
  const locator = useLocate((position) => changeSetup({ pin: pinAt(position) }));
  const [tried, setTried] = useState(false);

  function finish(): void {
    if (isNew) {
      void markPublished(device);
      navigation.reset({
        routes: emailConfirmed ? [{ name: 'Tabs' }] : [{ name: 'Tabs' }, { name: 'EmailConfirm' }],
      });
      permission.offerOnce();
    } else {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast(t('setup.saved'));
    }
    clearSetup();
  }

  const submit = useSubmit(
    publish,
    () => {
      setTried(true);
      return installerInput.safeParse({ ...setup, ...setup.pin }).data ?? skipToken;
    },
    { onSuccess: finish },
  );

  return (
    <StepScreen
      steps={SETUP_STEPS}
      title={t('setup.area')}
      hint={t('setup.pinIsPublic')}
      footer={
        <Button
          needsNetwork
          label={t(isNew ? 'setup.publish' : 'common.save')}
          busy={publish.isPending}
          onPress={submit}
        />
      }
    >
      <LocationFields
        pin={setup.pin}
        radiusKm={setup.radiusKm}
        locator={locator}
        showProblem={tried}
        onChange={(pin) => changeSetup({ pin })}
      />
      <Field label={t('setup.radius')} hint={t('setup.radiusHint')}>
        <Chips>
          {RADII_KM.map((km) => (
            <Chip
              key={km}
              role="radio"
              label={t('common.km', { km })}
              selected={km === setup.radiusKm}
              onPress={() => changeSetup({ radiusKm: km })}
            />
          ))}
        </Chips>
      </Field>
    </StepScreen>
  );
}
