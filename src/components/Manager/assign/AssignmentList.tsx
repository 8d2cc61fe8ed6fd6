import Check from 'lucide-react-native/icons/check';
import {type FC, type ReactNode, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import {
  type AssignRow,
  buildAssignRows,
  findAgentIdAtIndex,
} from '../../../features/assignments/rows';
import {
  selectStaffByRole,
  selectWorkloadsByLineId,
} from '../../../features/assignments/selectors';
import type {PlanEditor} from '../../../features/assignments/usePlanEditor';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useAppSelector} from '../../../store/hooks';
import {colors, spacing} from '../../../theme';
import {Badge, SectionHeader} from '../../ui';
import {AgentHeading} from './AgentHeading';
import {AgentSheet} from './AgentSheet';
import {describeWorkload} from './describeWorkload';
import {LineCard} from './LineCard';

type Props = {editor: PlanEditor; banners: ReactNode};

/** One sortable list of headings and lines. A line belongs to the heading that it is dropped under. */
export const AssignmentList: FC<Props> = ({editor, banners}) => {
  const {date, plan, chooseAgents} = editor;
  const {t} = useTranslation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const isEditable = useReadOnlyReason() === null;
  const staff = useAppSelector(selectStaffByRole);
  const workloads = useAppSelector(state =>
    selectWorkloadsByLineId(state, date),
  );
  const rows = useMemo(() => buildAssignRows(plan, staff), [plan, staff]);
  const [openLineId, setOpenLineId] = useState<string | null>(null);
  const [resetCount, setResetCount] = useState(0);
  const openPlan = plan.find(({line}) => line.id === openLineId);

  const renderRow = useCallback<SortableGridRenderItem<AssignRow>>(
    ({item: row}) => {
      switch (row.type) {
        case 'line':
          return (
            <LineCard
              linePlan={row.linePlan}
              caption={describeWorkload(t, [row.linePlan], workloads)}
              visitedCount={workloads.get(row.key)?.visitedCount ?? 0}
              isEditable={isEditable}
              onPress={() => setOpenLineId(row.key)}
            />
          );
        case 'agent':
          return (
            <AgentHeading
              agent={row.agent}
              caption={describeWorkload(t, row.linePlans, workloads)}
            />
          );
        default:
          return (
            <SectionHeader
              variant="label"
              title={t(`assign.${row.type}`)}
              trailing={
                row.linePlans.length === 0 && (
                  <Badge
                    tone="success"
                    icon={Check}
                    label={t('assign.noneLeft')}
                  />
                )
              }
            />
          );
      }
    },
    [t, workloads, isEditable],
  );

  const dropLine = ({
    data,
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<AssignRow>): void => {
    const agentId = findAgentIdAtIndex(data, toIndex);
    if (agentId !== findAgentIdAtIndex(rows, fromIndex)) {
      chooseAgents({[key]: agentId});
    } else if (toIndex !== fromIndex) {
      // The grid keeps a dropped order until its data changes, and this drop changes none.
      setResetCount(resetCount + 1);
    }
  };

  return (
    <>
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
        {banners}
        <Sortable.Grid
          key={resetCount}
          customHandle
          data={rows}
          renderItem={renderRow}
          rowGap={10}
          scrollableRef={scrollRef}
          overDrag="vertical"
          activeItemScale={1.03}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          dragActivationDelay={0}
          onDragEnd={dropLine}
        />
      </Animated.ScrollView>
      {openPlan && (
        <AgentSheet
          editor={editor}
          linePlan={openPlan}
          onClose={() => setOpenLineId(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter},
});
