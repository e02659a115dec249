import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  retry?: () => void;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

let shownCount = 0;

export function showToast(message: string, retry?: () => void): void {
  useToast.setState({ toast: { id: ++shownCount, message, retry } });
}

export function dismissToast(id?: number): void {
  useToast.setState(({ toast }) =>
    id === undefined || toast?.id === id ? { toast: undefined } : {},
  );
}
