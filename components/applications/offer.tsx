import type { Application } from '@racord/domain/schemas/applications';
import type { ReactNode } from 'react';

import { StatusBadge } from '@/components/requests/status-badge';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';

/** What an application says, for both its sender and the client. */
export function Offer({
  application: { priceEstimateRon, status, message },
}: {
  application: Application;
}): ReactNode {
  const { t, format } = useWords();
  return (
    <>
      <Row spread wrap>
        {priceEstimateRon === null ? (
          <Text color="secondary">{t('application.noPrice')}</Text>
        ) : (
          <Text variant="cardTitle">
            {t('application.estimate', { price: format.price(priceEstimateRon) })}
          </Text>
        )}
        <StatusBadge status={status} />
      </Row>
      <Text selectable>{message}</Text>
    </>
  );
}
