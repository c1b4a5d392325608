import { createContext, use } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTheme } from '../../hooks/useTheme';
import { OfflineBar } from './OfflineBar';

/** True inside the tab navigator, whose bar already covers the bottom inset. */
export const HasTabBarContext = createContext(false);

/**
 * The container of every route: safe areas, offline bar, scrolling and keyboard avoidance.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Fixed above the content.
 * @param {import('react').ReactNode} [props.footer] Fixed below the content, above the keyboard.
 * @param {import('@tanstack/react-query').UseQueryResult} [props.query] The screen's main query.
 *   Pulling down refetches it, and the offline bar shows when it was last updated.
 * @param {() => Promise<unknown>} [props.onRefresh] Replaces `query.refetch` for pull to refresh.
 * @param {boolean} [props.scrollable] False if the content scrolls and pads itself, as lists do.
 * @param {import('react-native').ViewStyle} [props.contentStyle]
 */
export function Screen({
  header,
  footer,
  query,
  onRefresh = query?.refetch,
  scrollable = true,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = use(HasTabBarContext) ? 0 : insets.bottom;
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.flex, { backgroundColor: colors.page }]}
    >
      <View style={[styles.flex, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <OfflineBar updatedAt={query?.dataUpdatedAt} />
        {header}
        {scrollable ? (
          <ScrollView
            testID="screen-scroll-view"
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh ? <RefreshControl {...refreshProps} /> : undefined}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.flex, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { borderTopColor: colors.faintBorder }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
