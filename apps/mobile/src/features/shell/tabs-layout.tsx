import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { layout, space, themedStyles } from '@/ui/theme';

const tabs = [
  { route: '(home)', label: 'home', icon: 'home' },
  { route: '(browse)', label: 'browse', icon: 'search' },
  { route: 'write', label: 'write', icon: 'pen' },
  { route: 'you', label: 'you', icon: 'person' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  const press = (name: string): void => {
    // The open tab's stack hears this and returns to its first screen.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (target !== state.routes[state.index]?.key) navigation.navigate(name);
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {tabs.map(({ route, label, icon }) => {
          const isOpen = state.routes[state.index]?.name === route;
          const tone = isOpen ? 'accent' : 'muted';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={isOpen}
              onPress={() => press(route)}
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
