import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {useCallback, type ReactElement, type Ref} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {ListCardItem} from './ListCardItem';

/** How far beyond the viewport rows are rendered. Each keystroke of a search renders them all again. */
const DRAW_DISTANCE = 200;

type Props<Item> = Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'refreshing'
> & {
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** `spaced` separates cards, `grouped` joins rows into one card, and `plain` adds nothing. */
  variant?: 'spaced' | 'grouped' | 'plain';
  isRefreshing?: boolean;
  ref?: Ref<FlashListRef<Item>>;
};

/** The virtualised body of a `Screen` whose `isScrollable` is false. */
export const ScreenList = <Item,>({
  data,
  renderItem,
  variant = 'spaced',
  isRefreshing = false,
  onRefresh,
  ...listProps
}: Props<Item>): ReactElement => {
  const lastIndex = data.length - 1;
  const renderRow = useCallback<ListRenderItem<Item>>(
    info =>
      variant === 'grouped' ? (
        <ListCardItem
          isFirst={info.index === 0}
          isLast={info.index === lastIndex}>
          {renderItem(info)}
        </ListCardItem>
      ) : (
        <View style={variant === 'spaced' && styles.spaced}>
          {renderItem(info)}
        </View>
      ),
    [renderItem, variant, lastIndex],
  );

  return (
    <FlashList
      data={data}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default anchors the first visible row, which hides the rows that a filter adds above it.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            colors={[colors.brand]}
            refreshing={isRefreshing}
            onRefresh={onRefresh}
          />
        ) : undefined
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.gutter},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  spaced: {paddingBottom: 10},
});
