import type { ReactNode } from 'react';

import { BAR_TEXT_SCALE } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { useNotices } from '@/lib/api/trust';
import { radii, space } from '@/lib/theme';

/** Stays in the tabs' header until the operator's message has been read. */
export function NoticeStrip(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  return (
    useNotices().data?.some(({ read }) => !read) && (
      <Tappable style={styles.strip} onPress={() => go.navigate('Notices')}>
        <Row>
          <Icon name="shield-alert-outline" size={20} color="brandStrong" />
          <Column fill>
            <Text variant="medium" color="brandStrong" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {t('notices.unread')}
            </Text>
          </Column>
          <Icon name="chevron-right" size={20} color="brandStrong" />
        </Row>
      </Tappable>
    )
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.brandTint,
  },
}));
