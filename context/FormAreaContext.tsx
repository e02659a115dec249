import { createContext, type ReactNode, use, useState } from 'react';

import { FormArea } from '@/lib/form-area';

const FormAreaContext = createContext(new FormArea());

/** Each screen and each sheet is one. */
export function FormAreaProvider({ children }: { children: ReactNode }): ReactNode {
  const [area] = useState(() => new FormArea());
  return <FormAreaContext value={area}>{children}</FormAreaContext>;
}

export function useFormArea(): FormArea {
  return use(FormAreaContext);
}
