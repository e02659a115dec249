import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { NoticeStrip } from '@/components/trust/notice-strip';
import { IconButton } from '@/components/ui/button';
import { BAR_TEXT_SCALE, HeaderBar } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useUnreadCount } from '@/lib/api/alerts';
import { useAccount } from '@/lib/session';
import { sizes } from '@/lib/theme';

function Bell(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const count = useUnreadCount();
  return (
    <IconButton
      filled
      icon="bell-outline"
      label={count > 0 ? t('alerts.unread', { count }) : t('alerts.title')}
      onPress={() => go.navigate('Notifications')}
    >
      {count > 0 && (
        <Badge size={20} allowFontScaling={false} style={styles.count}>
          {count > 99 ? '99+' : count}
        </Badge>
      )}
    </IconButton>
  );
}

export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const account = useAccount();
  return (
    <HeaderBar>
      <Row style={styles.row}>
        <Column fill>
          <Text
            role="heading"
            variant="pageTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {title}
          </Text>
          {children}
        </Column>
        {account && <Bell />}
      </Row>
      {account && <NoticeStrip />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control },
  count: { position: 'absolute', top: -2, right: -2, lineHeight: 20 },
});
