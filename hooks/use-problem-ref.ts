import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useFormArea } from '@/context/FormAreaContext';

/**
 * A ref for a view that shows `message` while something is wrong. The view is scrolled to and read
 * out when the message appears, and again at each press of the main button.
 */
export function useProblemRef(message: string | undefined): RefObject<View | null> {
  const area = useFormArea();
  const view = useRef<View>(null);
  useEffect(() => {
    if (message && view.current) return area.addProblem(view.current, message);
  }, [area, message]);
  return view;
}
