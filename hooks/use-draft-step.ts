import { useNavigation, useRoute } from '@react-navigation/native';

import { changeDraft, type Draft } from '@/lib/draft/state';
import { DRAFT_STEPS, type DraftStep, type Navigation, type ScreenProps } from '@/lib/routes';

interface DraftStepState {
  draftId: string;
  change: (changes: Partial<Draft>) => void;
  /** On to the next step, or back to the summary if that is where the person came from. */
  next: () => void;
  /** From the summary to one of the steps. */
  revisit: (step: DraftStep) => void;
}

export function useDraftStep(): DraftStepState {
  const route = useRoute<ScreenProps<DraftStep>['route']>();
  const navigation = useNavigation<Navigation>();
  const { draftId, fromSummary } = route.params;
  const following = DRAFT_STEPS[DRAFT_STEPS.indexOf(route.name) + 1];
  return {
    draftId,
    change: (changes) => changeDraft(draftId, changes),
    next: () =>
      following && !fromSummary ? navigation.navigate(following, { draftId }) : navigation.goBack(),
    revisit: (step) => navigation.navigate(step, { draftId, fromSummary: true }),
  };
}
