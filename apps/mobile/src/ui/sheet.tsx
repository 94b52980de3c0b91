import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { columnWidth, layout, margin, radius, space, themedStyles } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** For content that scrolls by itself. The sheet then takes all the height it may. */
  holdsList?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, holdsList = false, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, holdsList && styles.tall, { paddingBottom: bottom }]}
        >
          <View style={[layout.spread, styles.head]}>
            <Text role="heading" aria-level={2} variant="heading" style={layout.shrink}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {holdsList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: columnWidth,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.background,
  },
  tall: { height: 640 },
  head: {
    paddingLeft: margin,
    paddingRight: space.md,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  content: { gap: space.lg, paddingHorizontal: margin, paddingBottom: margin },
}));
