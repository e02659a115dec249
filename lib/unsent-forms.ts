/** Applications and reviews that are being written. */
import { createSavedStore } from './saved-state';

export const useUnsentForms = createSavedStore<Record<string, object | undefined>>(
  { name: 'unsent-forms', personal: true },
  {},
);

/** A form with nothing in it is not kept. */
export function saveUnsent(key: string, typed: object = {}): void {
  useUnsentForms.setState({ [key]: Object.values(typed).some(Boolean) ? { ...typed } : undefined });
}
