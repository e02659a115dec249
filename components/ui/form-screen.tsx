import type { ReactNode } from 'react';

import { type Action, Button } from './button';
import { BackHeader } from './header';
import { Screen } from './screen';
import { Scroller } from './scroller';
import { Text } from './text';

interface Props {
  title: string;
  hint?: string;
  submit: Action & { busy: boolean };
  /** A link under the fields. */
  alternative?: Action;
  children: ReactNode;
}

/** A screen that is one form for the server. */
export function FormScreen({ title, hint, submit, alternative, children }: Props): ReactNode {
  return (
    <Screen header={<BackHeader title={title} />} footer={<Button needsNetwork {...submit} />}>
      <Scroller>
        {hint && <Text color="secondary">{hint}</Text>}
        {children}
        {alternative && <Button kind="link" {...alternative} />}
      </Scroller>
    </Screen>
  );
}
