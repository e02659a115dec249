/** Which step of a draft the person is at. */
import { pinInput } from '@racord/domain/schemas/location';
import { requestFields } from '@racord/domain/schemas/requests';
import {
  countsFromPosting,
  presetWindow,
  type TimeWindow,
  windowProblem,
} from '@racord/domain/window';

import { serverNow } from '../clock';
import { pinOf } from '../places';
import { type Destination, DRAFT_STEPS, type DraftStep } from '../routes';
import { chosenInSearch } from '../search/state';
import { useSession } from '../session';
import { beginDraft, type Draft, getDraft, GUEST_DRAFT, NEW_DRAFT } from './state';

export const descriptionFields = requestFields.pick({ title: true, description: true });
export const addressFields = requestFields.pick({ locality: true, address: true });

/** Where Back leads from a request that was just posted. */
export const REQUESTS_TAB = { name: 'Tabs' as const, state: { routes: [{ name: 'requests' }] } };

/** The window that posting now would send. A request that exists already keeps the one it has. */
export function windowOf(
  { preset, window, editing, postedAs }: Pick<Draft, 'preset' | 'window' | 'editing' | 'postedAs'>,
  now: Date,
): TimeWindow | undefined {
  return preset && countsFromPosting(preset) && !editing && !postedAs
    ? presetWindow(preset, now)
    : window;
}

/** The first step that still needs something, or the summary. */
export function firstOpenStep(draft: Draft, now: Date): DraftStep {
  if (!draft.category) return 'DraftCategory';
  if (!descriptionFields.safeParse(draft).success) return 'DraftDescription';
  if (!pinInput.safeParse(draft.pin).success || !addressFields.safeParse(draft).success)
    return 'DraftPlace';
  const window = windowOf(draft, now);
  return !window || windowProblem(window, now) ? 'DraftWindow' : 'DraftSummary';
}

/** The stack that ends at `step`. A draft made from a request has no earlier steps to go back to. */
export function draftScreens(draftId: string, step: DraftStep): Destination[] {
  const { editing, repostOf } = getDraft(draftId);
  const earlier = repostOf ? [] : DRAFT_STEPS.slice(0, DRAFT_STEPS.indexOf(step));
  const names = new Set<DraftStep>(editing ? ['DraftSummary', step] : [...earlier, step]);
  return [...names].map((name) => ({
    name,
    params: { draftId, fromSummary: editing !== undefined },
  }));
}

export const isStepOf = (draftId: string, { params }: { params?: object } = {}): boolean =>
  params !== undefined && 'draftId' in params && params.draftId === draftId;

function beginNewDraft(): string {
  const id = useSession.getState().account ? NEW_DRAFT : GUEST_DRAFT;
  const { category, place } = chosenInSearch();
  beginDraft(id, { category, pin: place && pinOf(place), locality: place?.locality ?? '' });
  return id;
}

/** The screens up to where a draft was left. A new one starts from what was chosen in Search. */
export function resumeDraft(id: string): Destination[] {
  const draftId = id === NEW_DRAFT ? beginNewDraft() : id;
  const draft = getDraft(draftId);
  return draftScreens(draftId, draft.editing ? 'DraftSummary' : firstOpenStep(draft, serverNow()));
}
