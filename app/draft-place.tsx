import { LIMITS } from '@racord/domain/limits';
import { pinInput } from '@racord/domain/schemas/location';
import { type ReactNode, useState } from 'react';

import { DraftFrame } from '@/components/draft/draft-frame';
import { LocationFields } from '@/components/places/location-fields';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useWords } from '@/hooks/use-words';
import { useLatestRequests } from '@/lib/api/posting';
import { contactOf, placeOf } from '@/lib/draft/content';
import { getDraft, GUEST_DRAFT, useDraft } from '@/lib/draft/state';
import { addressFields } from '@/lib/draft/steps';
import { fullAddress, pinOf } from '@/lib/places';

/** The place of the last request, with whoever was to be called there. */
function LastPlace(): ReactNode {
  const { t } = useWords();
  const { draftId, change, next } = useDraftStep();
  const editing = useDraft(draftId, (draft) => draft.editing);
  const last = useLatestRequests()?.find(({ id }) => id !== editing);
  return (
    last && (
      <RowGroup>
        <ActionRow
          icon="history"
          label={t('draft.place.previous')}
          detail={fullAddress(last)}
          onPress={() => {
            change({ ...placeOf(last), ...(last.contactPhone && contactOf(last)) });
            next();
          }}
        />
      </RowGroup>
    )
  );
}

function PinFields({ showProblem }: { showProblem: boolean }): ReactNode {
  const { draftId, change } = useDraftStep();
  const pin = useDraft(draftId, (draft) => draft.pin && { ...draft.pin, locality: draft.locality });
  return (
    <LocationFields
      pin={pin}
      showProblem={showProblem}
      onChange={(moved) => change({ pin: pinOf(moved), locality: moved.locality ?? '' })}
    />
  );
}

export default function DraftPlaceScreen(): ReactNode {
  const { t } = useWords();
  const { draftId, next } = useDraftStep();
  const hasPin = useDraft(draftId, ({ pin }) => pin !== undefined);
  const { control, whenValid } = useDraftForm(draftId, addressFields);
  const [tried, setTried] = useState(false);

  const submit = whenValid(() =>
    pinInput.safeParse(getDraft(draftId).pin).success ? next() : setTried(true),
  );

  return (
    <DraftFrame
      title={t('draft.place.title')}
      hint={t('draft.place.hint')}
      footer={<Button label={t('common.next')} onPress={submit} />}
    >
      {draftId !== GUEST_DRAFT && <LastPlace />}
      <PinFields showProblem={tried} />
      {hasPin && (
        <FormField
          control={control}
          name="locality"
          autoCapitalize="words"
          limit={LIMITS.name}
          label={t('draft.place.locality')}
        />
      )}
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
