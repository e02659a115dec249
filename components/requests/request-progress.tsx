/** An open request never ends in silence: it says how far it has come, and whom to call meanwhile. */
import type { ClientRequest } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Awaiting } from '@/components/data/awaiting';
import { InstallerItem } from '@/components/installers/installer-item';
import { SectionTitle } from '@/components/ui/labels';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { useInstallersNear } from '@/lib/api/requests';
import { progressOf, SUGGESTED_INSTALLERS, whomToCall } from '@/lib/requests/progress';
import { radii, space } from '@/lib/theme';
import { tones } from '@/lib/theme/colors';

const STAGES = ['alerted', 'opened', 'pending'] as const;

interface Props {
  request: ClientRequest;
}

export function RequestProgress({ request }: Props): ReactNode {
  const { colors } = useTheme();
  const { t } = useWords();
  const { counts, silence } = progressOf(request, useNow());
  const { declinedCount, urgent } = request;
  const tone = !silence || silence === 'early' ? 'brand' : 'warning';
  return (
    <Column
      gap="md"
      aria-live="polite"
      style={[styles.panel, !silence && styles.slim, { backgroundColor: colors[tones[tone].fill] }]}
    >
      {silence && (
        <Column gap="xs">
          <Text variant="cardTitle" tone={tone}>
            {counts.alerted > 0 ? t('reach.alerted', { count: counts.alerted }) : t('reach.nobody')}
          </Text>
          <Text tone={tone}>
            {t(`progress.${silence}`, {
              wait: t(urgent ? 'progress.urgentWait' : 'progress.wait'),
            })}
          </Text>
        </Column>
      )}
      {silence !== 'nobodyFits' && (
        <Row wrap>
          {STAGES.map((stage) => (
            <Column key={stage} accessible style={styles.stage}>
              <Text variant="section" tone={tone}>
                {counts[stage]}
              </Text>
              <Text variant="meta" tone={tone}>
                {t(`progress.${stage}`, { count: counts[stage] })}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {declinedCount > 0 && (
        <Text variant="meta" tone={tone} centred>
          {t('progress.declined', { count: declinedCount })}
        </Text>
      )}
    </Column>
  );
}

export function InstallersToCall({ request }: Props): ReactNode {
  const { t } = useWords();
  const limit = SUGGESTED_INSTALLERS + request.leftOutInstallerIds.length;
  const onDuty = useInstallersNear(request, { limit, onDuty: true });
  const nearest = useInstallersNear(request, { limit });
  // Shown together, so that no Call button moves under a thumb.
  if (onDuty.isPending || nearest.isPending) return null;
  const installers = whomToCall(
    request,
    [onDuty, nearest].flatMap(({ data }) => data?.items ?? []),
  );
  return (
    (installers.length > 0 || nearest.isError) && (
      <Column gap="md">
        <SectionTitle title={t('progress.whomToCall')} />
        {installers.length === 0 && <Awaiting query={nearest} />}
        {installers.map((installer) => (
          <InstallerItem key={installer.id} installer={installer} />
        ))}
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg, borderRadius: radii.lg },
  slim: { gap: space.xs, paddingVertical: space.sm },
  stage: { flexGrow: 1, alignItems: 'center' },
});
