import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { NEW_DRAFT } from '@/lib/draft/state';
import type { TabName } from '@/lib/routes';
import { useAccount } from '@/lib/session';
import { radii, raised, space } from '@/lib/theme';

const POST_SIZE = 64;

const ICONS: Record<TabName, [idle: IconName, active: IconName]> = {
  search: ['magnify', 'magnify'],
  requests: ['clipboard-text-outline', 'clipboard-text'],
  favourites: ['heart-outline', 'heart'],
  opportunities: ['map-marker-radius-outline', 'map-marker-radius'],
  applications: ['clipboard-check-outline', 'clipboard-check'],
  availability: ['calendar-clock-outline', 'calendar-clock'],
  account: ['account-outline', 'account'],
};

function Label({ text, active }: { text: string; active?: boolean }): ReactNode {
  return (
    <Text
      variant="badge"
      color={active ? 'brand' : 'secondary'}
      numberOfLines={1}
      allowFontScaling={false}
    >
      {text}
    </Text>
  );
}

function PostButton(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  return (
    <Tappable style={[styles.item, styles.post]} onPress={() => go.openDraft(NEW_DRAFT)}>
      <View style={styles.postCircle}>
        <Icon name="plus" size={28} color="onBrand" />
      </View>
      <Label text={t('tabs.post')} />
    </Tappable>
  );
}

/** A client's and a guest's bar has the raised Post button in its middle. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const canPost = useAccount()?.role !== 'installer';
  const tabs = state.routes.map((route, index) => {
    const name = route.name as TabName;
    const active = index === state.index;
    return (
      <Tappable
        key={name}
        role="tab"
        aria-selected={active}
        style={styles.item}
        onPress={() => navigation.navigate(name)}
      >
        <Icon name={ICONS[name][active ? 1 : 0]} color={active ? 'brand' : 'icon'} />
        <Label text={t(`tabs.${name}`)} active={active} />
      </Tappable>
    );
  });
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.md) }]}
    >
      <View role="tablist" style={styles.half}>
        {tabs.slice(0, 2)}
      </View>
      {canPost && <PostButton />}
      <View role="tablist" style={styles.half}>
        {tabs.slice(2)}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: space.md,
    backgroundColor: colors.surface,
  },
  half: { flex: 2, flexDirection: 'row' },
  item: { flex: 1, alignItems: 'center', gap: space.xs },
  post: { marginTop: -40 },
  postCircle: {
    ...raised,
    width: POST_SIZE,
    height: POST_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
}));
