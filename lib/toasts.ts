import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  retry?: () => void;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

let shownCount = 0;

/** Gives the toast's id. */
export function showToast(message: string, retry?: () => void): number {
  useToast.setState({ toast: { id: ++shownCount, message, retry } });
  return shownCount;
}

export function dismissToast(id?: number): void {
  useToast.setState(({ toast }) =>
    id === undefined || toast?.id === id ? { toast: undefined } : {},
  );
}
