import { router } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '@/device/page-title';
import { IconButton } from './button';
import { OfflineBanner } from './offline-banner';
import { Title } from './text';
import { layout, space, themedStyles } from './theme';

/** A screen opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  /** Names the browser's tab, and heads the screen where `bar` is `title`. */
  title: string;
  /** What the top bar begins with. */
  bar?: 'back' | 'title' | 'none';
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard, offline banner, top bar and footer. */
export function Screen({ title, bar = 'back', action, footer, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  usePageTitle(title === t('common.appName') ? title : t('common.pageTitle', { title }));

  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isAboveTabs ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.screen, insets]}>
      <OfflineBanner />
      {bar !== 'none' && (
        <View style={[layout.column, layout.spread, styles.bar]}>
          {bar === 'back' ? (
            <IconButton icon="back" label={t('common.back')} onPress={goBack} style={styles.back} />
          ) : (
            <Title style={layout.shrink}>{title}</Title>
          )}
          {action}
        </View>
      )}
      <KeyboardAvoidingView role="main" behavior="padding" style={layout.fill}>
        {children}
        {footer && (
          <View style={styles.footer}>
            <View style={layout.column}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's content, as a centred column that scrolls. */
export function Scroll({
  isNarrow = false,
  children,
}: {
  isNarrow?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content, isNarrow && styles.narrow]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { minHeight: 64, paddingTop: space.md, paddingBottom: space.xs },
  // The chevron, not its touch target, lines up with the margin.
  back: { marginLeft: -space.lg },
  content: { flexGrow: 1, paddingBottom: space.xxl },
  narrow: { maxWidth: 440 },
  footer: { borderTopWidth: 1, borderColor: colors.rule, paddingVertical: space.sm },
}));
