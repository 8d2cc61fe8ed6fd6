import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICON_SIZE = 22;
/** The largest scale at which five labels fit in 320 dp. */
const MAX_LABEL_SCALE = 1.1;

/** Reads each screen's `title`, `tabBarIcon`, `tabBarBadge` and `tabBarAccessibilityLabel` options. */
export const TabBar: FC<BottomTabBarProps> = ({
  state,
  descriptors,
  navigation,
  insets,
}) => (
  <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
    {state.routes.map((route, index) => {
      const {
        title = route.name,
        tabBarIcon,
        tabBarBadge,
        tabBarAccessibilityLabel,
      } = descriptors[route.key]?.options ?? {};
      const isFocused = index === state.index;
      const color = isFocused ? colors.brand : colors.border;

      const selectTab = () => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!isFocused && !event.defaultPrevented) {
          navigation.navigate(route.name, route.params);
        }
      };

      return (
        <Touchable
          key={route.key}
          role="tab"
          aria-label={tabBarAccessibilityLabel ?? title}
          aria-selected={isFocused}
          onPress={selectTab}
          style={styles.tab}>
          <View>
            {tabBarIcon?.({focused: isFocused, color, size: ICON_SIZE})}
          </View>
          <Text
            variant="caption"
            weight="medium"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={{color}}>
            {title}
          </Text>
          {tabBarBadge ? (
            <View style={styles.badge}>
              <Text
                variant="caption"
                weight="semiBold"
                align="center"
                allowFontScaling={false}>
                {tabBarBadge}
              </Text>
            </View>
          ) : null}
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.tabBar,
  },
  // Each tab starts from the width of its label, so that a long label is not truncated.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
});
