import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { Confirm } from '@/components/ui/confirm';
import { type StepContent, StepScreen } from '@/components/ui/step-screen';
import { useDevice } from '@/context/DeviceContext';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useWords } from '@/hooks/use-words';
import { discardDraft } from '@/lib/draft/state';
import { DRAFT_STEPS, type Navigation } from '@/lib/routes';

/** One step of writing a request. */
export function DraftFrame(content: StepContent): ReactNode {
  const { t } = useWords();
  const { photoFiles } = useDevice();
  const navigation = useNavigation<Navigation>();
  const { draftId, draft } = useDraftStep();

  function discard(): Promise<void> {
    const steps = navigation
      .getState()
      .routes.filter(({ name }) => DRAFT_STEPS.some((step) => step === name));
    navigation.dispatch(StackActions.pop(steps.length));
    return discardDraft(photoFiles, draftId);
  }

  // An edit is discarded by leaving it.
  const discardButton = draft.category && !draft.editing && (
    <Confirm danger words={t('draft.discard', { returnObjects: true })} action={discard}>
      {(ask) => (
        <IconButton
          icon="trash-can-outline"
          color="icon"
          label={t('draft.discard.yes')}
          onPress={ask}
        />
      )}
    </Confirm>
  );
  return <StepScreen {...content} steps={DRAFT_STEPS} action={discardButton} />;
}
