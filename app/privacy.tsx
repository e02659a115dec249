import { PRIVACY_NOTICE } from '@racord/domain/wording/privacy';
import type { ReactNode } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { BackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useOperator } from '@/lib/api/account';

export default function PrivacyScreen(): ReactNode {
  const { title, operatorSection, sections } = PRIVACY_NOTICE[useWords().language];
  const operator = useOperator();
  return (
    <Screen header={<BackHeader title={title} />}>
      <Scroller>
        {(operator.data ? [operatorSection(operator.data), ...sections] : sections).map(
          ({ heading, body }) => (
            <Column key={heading} gap="xs">
              <Text role="heading" variant="cardTitle">
                {heading}
              </Text>
              <Text selectable color="secondary">
                {body}
              </Text>
            </Column>
          ),
        )}
        {!operator.data && <Awaiting query={operator} />}
      </Scroller>
    </Screen>
  );
}
