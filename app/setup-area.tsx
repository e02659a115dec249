import { pinInput } from '@racord/domain/schemas/location';
import { type ReactNode, useState } from 'react';

import { LocationFields } from '@/components/places/location-fields';
import { SetupFrame } from '@/components/setup/setup-frame';
import { Button } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { useSendSetup } from '@/hooks/use-send-setup';
import { useWords } from '@/hooks/use-words';
import { useSaveProfile } from '@/lib/api/publishing';
import { changeSetup, clearSetup, hasEdits, useSetup } from '@/lib/installer-setup';
import type { ScreenProps } from '@/lib/routes';
import { useAccount } from '@/lib/session';

const RADII_KM = [5, 10, 15, 25, 35, 50, 75, 100];

export default function SetupAreaScreen({ navigation }: ScreenProps<'SetupArea'>): ReactNode {
  const { t } = useWords();
  const isNew = !useAccount()?.isPublished;
  const setup = useSetup();
  const save = useSaveProfile();
  const [tried, setTried] = useState(false);

  const saveEdit = useSendSetup(save, () => {
    if (hasEdits(useSetup.getState())) return;
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    clearSetup();
  });

  function goOn(): void {
    setTried(true);
    if (!pinInput.safeParse(setup.pin).success) return;
    if (isNew) {
      changeSetup({ step: 'SetupHours' });
      navigation.navigate('SetupHours');
    } else saveEdit();
  }

  return (
    <SetupFrame
      title={t('setup.area')}
      hint={t('setup.pinIsPublic')}
      footer={
        <Button
          needsNetwork={!isNew}
          label={t(isNew ? 'common.next' : 'common.save')}
          busy={save.isPending}
          onPress={goOn}
        />
      }
    >
      <LocationFields
        pin={setup.pin}
        radiusKm={setup.radiusKm}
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
    </SetupFrame>
  );
}
