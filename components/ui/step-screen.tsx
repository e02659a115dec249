import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ProgressHeader } from './header';
import { PageIntro } from './labels';
import { Screen } from './screen';
import { Scroller } from './scroller';

export interface StepContent {
  title: string;
  hint: string;
  footer?: ReactNode;
  children: ReactNode;
}

interface Props extends StepContent {
  /** The flow's screens, in order. This one finds its place by its route's name. */
  steps: readonly string[];
  action?: ReactNode;
}

export function StepScreen({ steps, action, title, hint, footer, children }: Props): ReactNode {
  const step = steps.indexOf(useRoute().name) + 1;
  return (
    <Screen
      header={<ProgressHeader step={step} total={steps.length} action={action} />}
      footer={footer}
    >
      <Scroller>
        <PageIntro title={title} hint={hint} />
        {children}
      </Scroller>
    </Screen>
  );
}
