import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  action?: { kind: 'retry' | 'undo'; run: () => void };
}

const SHOWN_FOR_MS = { plain: 5000, withAction: 10_000 };

export const useToast = create<{ toast?: Toast }>(() => ({}));

let shownCount = 0;

function show(message: string, action: Toast['action']): number {
  const id = ++shownCount;
  useToast.setState({ toast: { id, message, action } });
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => dismissToast(id), action ? SHOWN_FOR_MS.withAction : SHOWN_FOR_MS.plain);
  return id;
}

/** Gives the toast's id. */
export function showToast(message: string, retry?: () => void): number {
  return show(message, retry && { kind: 'retry', run: retry });
}

export function showUndoToast(message: string, undo: () => void): number {
  return show(message, { kind: 'undo', run: undo });
}

export function dismissToast(id?: number): void {
  if (id === undefined || id === shownCount) useToast.setState({ toast: undefined });
}
