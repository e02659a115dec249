/** What an application says, for both its sender and the client. */
import type { Application } from '@racord/domain/schemas/applications';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';

/** About what two lines of a card hold. */
const SHORT_MESSAGE = /^.{0,90}$/;

interface Props {
  application: Application;
}

export function Price({ application: { priceEstimateRon } }: Props): ReactNode {
  const { t, format } = useWords();
  return priceEstimateRon === null ? (
    <Text variant="meta" color="secondary">
      {t('application.noPrice')}
    </Text>
  ) : (
    <Text variant="cardTitle">{format.price(priceEstimateRon)}</Text>
  );
}

function Message({ application: { message } }: Props): ReactNode {
  const { t } = useWords();
  return message ? (
    <Text selectable>{message}</Text>
  ) : (
    <Text color="secondary">{t('application.removed')}</Text>
  );
}

/** A long message shows its first two lines until it is tapped. */
export function FoldedMessage({ application }: Props): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  if (SHORT_MESSAGE.test(application.message)) return <Message application={application} />;
  return (
    <Tappable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)}>
      <Row gap="xs">
        <Column fill>
          <Text numberOfLines={unfolded ? undefined : 2}>{application.message}</Text>
        </Column>
        <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Row>
    </Tappable>
  );
}

export function ApplicationInFull({
  caption,
  application,
}: Props & { caption: string }): ReactNode {
  return (
    <Card>
      <Row spread wrap>
        <Text variant="strong">{caption}</Text>
        <Price application={application} />
      </Row>
      <Message application={application} />
    </Card>
  );
}
