import {type FC, type ReactNode, useState} from 'react';
import {RefreshControl, StyleSheet} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import type {AgentChoices} from '../../../features/assignments/plan';
import {
  type AssignRow,
  findAgentIdAtIndex,
} from '../../../features/assignments/rows';
import {colors, spacing} from '../../../theme';
import {HANDLE_DRAG_PROPS} from '../handleDragProps';

type Props = {
  rows: AssignRow[];
  renderRow: SortableGridRenderItem<AssignRow>;
  header: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
  onDrop: (choices: AgentChoices) => void;
};

/** One sortable list of headings and lines. A line belongs to the heading that it is dropped under. */
export const SortableAssignments: FC<Props> = ({
  rows,
  renderRow,
  header,
  isRefreshing,
  onRefresh,
  onDrop,
}) => {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [resetCount, setResetCount] = useState(0);

  const dropLine = ({
    data,
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<AssignRow>): void => {
    const agentId = findAgentIdAtIndex(data, toIndex);
    if (agentId !== findAgentIdAtIndex(rows, fromIndex)) {
      onDrop({[key]: agentId});
    } else if (toIndex !== fromIndex) {
      // The grid keeps a dropped order until its data changes, and this drop changes none.
      setResetCount(resetCount + 1);
    }
  };

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          colors={[colors.brand]}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
        />
      }>
      {header}
      <Sortable.Grid
        key={resetCount}
        {...HANDLE_DRAG_PROPS}
        data={rows}
        renderItem={renderRow}
        rowGap={10}
        scrollableRef={scrollRef}
        inactiveItemOpacity={1}
        onDragEnd={dropLine}
      />
    </Animated.ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter},
});
