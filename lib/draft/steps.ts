import { pinInput } from '@racord/domain/schemas/location';
import { requestFields } from '@racord/domain/schemas/requests';
import { presetWindow, windowProblem } from '@racord/domain/window';

import { serverNow } from '../clock';
import { type Destination, DRAFT_STEPS, type DraftStep } from '../routes';
import { changeDraft, type Draft, getDraft } from './state';

export const descriptionFields = requestFields.pick({ title: true, description: true });
export const addressField = requestFields.pick({ address: true });

/** The first step that still needs something, or the summary. */
export function firstOpenStep(draft: Draft, now: Date): DraftStep {
  if (!draft.category) return 'DraftCategory';
  if (!descriptionFields.safeParse(draft).success) return 'DraftDescription';
  if (!pinInput.safeParse(draft.pin).success || !addressField.safeParse(draft).success)
    return 'DraftPlace';
  if (!draft.window || windowProblem(draft.window, now)) return 'DraftWindow';
  return 'DraftSummary';
}

/** The screens up to where a draft was left. Its one-tap window is counted afresh from now. */
export function resumeDraft(draftId: string): Destination[] {
  const now = serverNow();
  const { preset, editing } = getDraft(draftId);
  if (preset) changeDraft(draftId, { window: presetWindow(preset, now) });
  if (editing) return [{ name: 'DraftSummary', params: { draftId } }];
  const reached = DRAFT_STEPS.indexOf(firstOpenStep(getDraft(draftId), now));
  return DRAFT_STEPS.slice(0, reached + 1).map((name) => ({ name, params: { draftId } }));
}
