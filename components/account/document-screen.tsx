import type { InEachLanguage, LegalDocument } from '@racord/domain/wording/document';
import type { ReactNode } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { BackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useOperator } from '@/lib/api/account';

interface Props {
  document: InEachLanguage<LegalDocument>;
  footer?: ReactNode;
}

export function DocumentScreen({ document, footer }: Props): ReactNode {
  const { title, operatorSection, sections } = document[useWords().language];
  const operator = useOperator();
  const shown = operator.data ? [operatorSection(operator.data), ...sections] : sections;
  return (
    <Screen header={<BackHeader title={title} />} footer={footer}>
      <Scroller>
        {shown.map(({ heading, body }) => (
          <Column key={heading} gap="xs">
            <Text role="heading" variant="cardTitle">
              {heading}
            </Text>
            <Text selectable color="secondary">
              {body}
            </Text>
          </Column>
        ))}
        {!operator.data && <Awaiting query={operator} />}
      </Scroller>
    </Screen>
  );
}
