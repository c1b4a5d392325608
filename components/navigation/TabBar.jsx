import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Text, Touchable } from '../ui';

/** Five labels fit across a 320 dp screen up to this scale. */
const MAX_LABEL_SCALE = 1.25;

/** @param {import('expo-router/js-tabs').BottomTabBarProps} props */
export function TabBar({ state, descriptors, navigateToTab, insets }) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.tabBar,
    borderTopColor: colors.border,
    paddingBottom: Math.max(insets.bottom, spacing.xs),
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key].options;
        const focused = index === state.index;
        return (
          <Touchable
            key={route.name}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            onPress={() => navigateToTab(route.key)}
            style={styles.tab}
          >
            {tabBarIcon({ focused })}
            <Text
              variant="caption"
              weight={focused ? 'bold' : 'medium'}
              color={focused ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              numberOfLines={1}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, paddingTop: spacing.sm },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
