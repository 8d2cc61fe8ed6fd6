import {type FC, useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable, {type SortableGridDragEndParams} from 'react-native-sortables';
import type {Schemas} from '../../../api/types';
import {FIRST_POSITION} from '../../../features/customers/routePosition';
import {spacing} from '../../../theme';
import {StatusBanners} from '../../common/StatusBanners';
import {Text} from '../../ui';
import {HANDLE_DRAG_PROPS} from '../handleDragProps';
import {RouteOrderRow} from './RouteOrderRow';

type Customer = Schemas['Customer'];

/** A sortable grid mounts all its rows, so a long line is shown one section at a time. */
export const SECTION_SIZE = 30;
/** Fills a screen. The other rows of a section mount after the first frame. */
const INITIAL_ROW_COUNT = 10;

type Props = {
  /** The whole line, in route order. */
  customers: Customer[];
  startIndex: number;
  isDisabled: boolean;
  onMove: (customer: Customer, position: string) => void;
  onMovePress: (customer: Customer) => void;
};

export const RouteOrderList: FC<Props> = ({
  customers,
  startIndex,
  isDisabled,
  onMove,
  onMovePress,
}) => {
  const {t} = useTranslation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const rowCount = useDeferredValue(SECTION_SIZE, INITIAL_ROW_COUNT);
  const section = useMemo(
    () => customers.slice(startIndex, startIndex + rowCount),
    [customers, startIndex, rowCount],
  );

  const handleDragEnd = ({
    data,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<Customer>): void => {
    const customer = data[toIndex];
    const predecessor = data[toIndex - 1] ?? customers[startIndex - 1];
    if (customer && fromIndex !== toIndex) {
      onMove(customer, predecessor?.id ?? FIRST_POSITION);
    }
  };

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <StatusBanners />
      <Text variant="caption" tone="secondary">
        {t('lines.order.hint')}
      </Text>
      <Sortable.Grid
        {...HANDLE_DRAG_PROPS}
        data={section}
        keyExtractor={customer => customer.id}
        renderItem={({item, index}) => (
          <RouteOrderRow
            customer={item}
            routeNumber={startIndex + index + 1}
            isDisabled={isDisabled}
            onMovePress={onMovePress}
          />
        )}
        rowGap={spacing.sm}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        sortEnabled={!isDisabled}
        onDragEnd={handleDragEnd}
      />
    </Animated.ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter},
});
