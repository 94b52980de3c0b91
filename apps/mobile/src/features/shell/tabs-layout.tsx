import { router, usePathname } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { layout, space, themedStyles } from '@/ui/theme';

const tabs = [
  { route: '(home)', label: 'home', icon: 'home', start: '/' },
  { route: '(browse)', label: 'browse', icon: 'search', start: '/browse' },
  { route: 'write', label: 'write', icon: 'pen' },
  { route: 'you', label: 'you', icon: 'person' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const path = usePathname();

  const openRoute = state.routes[state.index]?.name;

  const press = (tab: (typeof tabs)[number]): void => {
    if (tab.route !== openRoute) navigation.navigate(tab.route);
    // This also works where a link opened a list with no first screen under it.
    else if ('start' in tab && path !== tab.start) router.dismissTo(tab.start);
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {tabs.map((tab) => {
          const { route, label, icon } = tab;
          const isOpen = route === openRoute;
          const tone = isOpen ? 'accent' : 'muted';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={isOpen}
              onPress={() => press(tab)}
              style={styles.tab}
            >
              <Icon name={icon} tone={tone} />
              <Text variant="tab" tone={tone} maxFontSizeMultiplier={1.4}>
                {t(`tabs.${label}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.background },
  tabs: { flexDirection: 'row', paddingHorizontal: space.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
