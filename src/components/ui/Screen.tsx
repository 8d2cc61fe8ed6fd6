import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type FC, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {Column} from './Column';
import {FormScrollView} from './FormScrollView';

type Props = {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Scrolls a tall header, such as one that holds a `HeroCard`, with the body. */
  isHeaderScrollable?: boolean;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a `ScreenList` or a map. The body then has no padding. */
  isScrollable?: boolean;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  children?: ReactNode;
};

/** The root of every screen. It must start at the top of the window, so navigators hide their headers. */
export const Screen: FC<Props> = ({
  header,
  isHeaderScrollable = false,
  footer,
  isScrollable = true,
  isRefreshing = false,
  onRefresh,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const isHeaderFixed = !(isScrollable && isHeaderScrollable);
  const hasFooterBar = Boolean(footer) && !hasTabBar;

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View style={[styles.systemBar, {height: insets.top}]} />
      {isHeaderFixed && header}
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={styles.scrollContent}
          refreshControl={
            onRefresh && (
              <RefreshControl
                colors={[colors.brand]}
                refreshing={isRefreshing}
                onRefresh={onRefresh}
              />
            )
          }>
          {!isHeaderFixed && header}
          <View style={styles.body}>{children}</View>
        </FormScrollView>
      ) : (
        <Column isFlexible>{children}</Column>
      )}
      {footer ? (
        <View style={[styles.footer, hasFooterBar && styles.footerBar]}>
          {footer}
        </View>
      ) : null}
      <View style={[hasFooterBar && styles.systemBar, {height: bottomInset}]} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  systemBar: {zIndex: 2, backgroundColor: colors.surface},
  scrollContent: {flexGrow: 1},
  body: {flexGrow: 1, gap: spacing.md, padding: spacing.gutter},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  footerBar: {backgroundColor: colors.surface},
});
