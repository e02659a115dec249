import { alertPath } from '@racord/domain/alerts';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { useGo } from '@/hooks/use-go';
import { useOpenAlert } from '@/hooks/use-open-alert';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { describeAlert } from '@/lib/alerts/describe';
import { dismissBanner, useBanner } from '@/lib/banner';
import { serverNow } from '@/lib/clock';
import { radii, raised, space } from '@/lib/theme';

import { AlertContent } from './alert-content';

const SHOWN_FOR_MS = 8000;

/** Alerts that come together share one banner, which then opens the list. */
export function AlertBanner(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  const openAlert = useOpenAlert();
  const { top } = useSafeAreaInsets();
  const {
    alerts: [newest, ...others],
  } = useBanner();

  useEffect(() => {
    if (!newest) return;
    AccessibilityInfo.announceForAccessibility(describeAlert(t, newest, serverNow()).headline);
    const timer = setTimeout(dismissBanner, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [newest, t]);

  if (!newest) return null;
  const count = others.length;
  return (
    <Row top role="alert" style={[styles.banner, { top: top + space.sm }]}>
      <Tappable
        style={styles.body}
        onPress={() => {
          dismissBanner();
          if (count > 0) go.navigate('Notifications');
          else openAlert({ id: newest.id, link: alertPath(newest) });
        }}
      >
        <AlertContent
          alert={newest}
          leadsWith="headline"
          footnote={count > 0 ? t('alerts.more', { count }) : undefined}
        />
      </Tappable>
      <IconButton icon="close" color="icon" label={t('common.close')} onPress={dismissBanner} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    ...raised,
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    gap: 0,
    borderRadius: radii.lg,
    // In the dark theme a shadow alone does not set it off from the header.
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
  body: { flex: 1, flexDirection: 'row', padding: space.md },
}));
