import type { InstallerRequest } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useDecline } from '@/hooks/use-decline';
import { useWords } from '@/hooks/use-words';
import { sizes, space } from '@/lib/theme';

import { RequestCard } from './request-card';

interface Props {
  request: InstallerRequest;
  onDeclined: (requestId: string) => void;
  onOpen?: () => void;
}

export function OpportunityCard({ request, onDeclined, onOpen }: Props): ReactNode {
  const { t, format } = useWords();
  const { id, applicationCount: count } = request;
  const decline = useDecline(true, () => onDeclined(id));
  // It goes at the press, and comes back if the server does not agree.
  if (decline.isPending) return null;
  return (
    <RequestCard request={request} onOpen={onOpen}>
      <Row spread wrap style={styles.footer}>
        <Text variant="meta" color="secondary">
          {format.category(request.category)} ·{' '}
          {count > 0 ? t('application.count', { count }) : t('application.none')}
        </Text>
        {request.actions.includes('decline') && (
          <Button kind="link" label={t('step.decline')} onPress={() => decline.submit(id)} />
        )}
      </Row>
    </RequestCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.target,
    alignContent: 'center',
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
});
