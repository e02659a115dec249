/** What has been typed into forms and not sent yet, by each form's key. */
import { z } from 'zod';

import { createSavedStore } from './saved-state';

const fields = z.record(z.string(), z.unknown()).optional();
type Fields = z.output<typeof fields>;

export const useUnsentForms = createSavedStore(
  { name: 'unsent-forms', personal: true, version: 1, schema: z.record(z.string(), fields) },
  {},
);

export const getUnsent = (key: string): Fields => useUnsentForms.getState()[key];

/** Without values, it forgets the form. */
export function saveUnsent(key: string, typed?: Fields): void {
  useUnsentForms.setState({ [key]: typed });
}
