import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@tanstack/react-query';

import { type Setup, unfinishedStep, useSetup } from '@/lib/installer-setup';
import type { Navigation } from '@/lib/routes';
import { showToast } from '@/lib/toasts';

import { type Submittable, useSubmit } from './use-submit';
import { useWords } from './use-words';

/** A resumed setup can open past a step that was left unfinished. Sending then goes back to it. */
export function useSendSetup(
  mutation: Submittable<unknown, Setup>,
  onSuccess?: () => void,
): () => void {
  const { t } = useWords();
  const navigation = useNavigation<Navigation>();
  function readSetup(): Setup | typeof skipToken {
    const setup = useSetup.getState();
    const step = unfinishedStep(setup);
    if (!step) return setup;
    navigation.popTo(step);
    showToast(t('setup.finishThisStep'));
    return skipToken;
  }
  return useSubmit(mutation, readSetup, { onSuccess });
}
