import { LIMITS } from '@racord/domain/limits';
import { pinInput } from '@racord/domain/schemas/location';
import { type ReactNode, useState } from 'react';

import { DraftFrame } from '@/components/draft/draft-frame';
import { LocationFields } from '@/components/places/location-fields';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { useOwnRequests } from '@/lib/api/requests';
import { addressField } from '@/lib/draft/steps';
import { fullAddress, pinOf } from '@/lib/places';

export default function DraftPlaceScreen(): ReactNode {
  const { t } = useWords();
  const { draft, change, next } = useDraftStep();
  const previous = useOwnRequests().data?.find(({ id }) => id !== draft.editing);
  const { control, whenValid } = useSchemaForm(addressField, { address: draft.address }, change);
  const [tried, setTried] = useState(false);

  function moveOn(): void {
    next();
  }

  const submit = whenValid(() =>
    pinInput.safeParse(draft.pin).success ? moveOn() : setTried(true),
  );

  return (
    <DraftFrame
      title={t('draft.place.title')}
      hint={t('draft.place.hint')}
      footer={<Button label={t('common.next')} onPress={submit} />}
    >
      {previous && (
        <RowGroup>
          <ActionRow
            icon="history"
            label={t('draft.place.previous')}
            detail={fullAddress(previous)}
            onPress={() => {
              change({ pin: pinOf(previous), address: previous.address });
              moveOn();
            }}
          />
        </RowGroup>
      )}
      <LocationFields pin={draft.pin} showProblem={tried} onChange={(pin) => change({ pin })} />
      <FormField
        control={control}
        name="address"
        autoComplete="street-address"
        limit={LIMITS.address}
        label={t('draft.place.address')}
        placeholder={t('draft.place.addressExample')}
      />
    </DraftFrame>
  );
}
