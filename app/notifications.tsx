import { alertPath } from '@racord/domain/alerts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AlertContent } from '@/components/alerts/alert-content';
import { PagedList } from '@/components/data/paged-list';
import { IconButton } from '@/components/ui/button';
import { BackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Tappable } from '@/components/ui/tappable';
import { useAge } from '@/hooks/use-age';
import { useOpenAlert } from '@/hooks/use-open-alert';
import { useSubmit } from '@/hooks/use-submit';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { useAlerts, useMarkRead, useUnreadCount } from '@/lib/api/alerts';
import { radii, space } from '@/lib/theme';

export default function NotificationsScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const ageOf = useAge();
  const query = useAlerts();
  const openAlert = useOpenAlert();
  const markAllRead = useSubmit(useMarkRead(), () => ({}));
  const markAll = useUnreadCount() > 0 && (
    <IconButton icon="check-all" color="brand" label={t('alerts.markAll')} onPress={markAllRead} />
  );
  return (
    <Screen header={<BackHeader title={t('alerts.title')} action={markAll} />}>
      <PagedList
        flush
        query={query}
        items={query.data}
        empty={<EmptyState drawing="bell" title={t('alerts.empty')} hint={t('alerts.emptyHint')} />}
        renderItem={(alert) => (
          <Tappable
            role="link"
            style={[styles.row, !alert.read && styles.unread]}
            onPress={() => openAlert({ id: alert.id, link: alertPath(alert) })}
          >
            <AlertContent alert={alert} leadsWith="title" footnote={ageOf(alert.createdAt)} />
            {!alert.read && (
              <View role="img" aria-label={t('alerts.isUnread')} style={styles.dot} />
            )}
          </Tappable>
        )}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  unread: { backgroundColor: colors.brandTint },
  dot: {
    width: 8,
    height: 8,
    marginTop: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
}));
