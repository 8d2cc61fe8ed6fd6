import Check from 'lucide-react-native/icons/check';
import {
  type FC,
  type ReactElement,
  useCallback,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AssignRow,
  buildAssignRows,
} from '../../../features/assignments/rows';
import {selectStaffByRole} from '../../../features/assignments/selectors';
import type {PlanEditor} from '../../../features/assignments/usePlanEditor';
import {useWorkloads} from '../../../features/assignments/useWorkloads';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useAppSelector} from '../../../store/hooks';
import {Badge, ScreenList, SectionHeader} from '../../ui';
import {AgentHeading} from './AgentHeading';
import {AgentSheet} from './AgentSheet';
import {describeWorkload} from './describeWorkload';
import {LineCard} from './LineCard';
import {SortableAssignments} from './SortableAssignments';

type Props = {editor: PlanEditor; banners: ReactElement};

/** A sortable grid mounts all its rows. With more lines than this, the list is virtualised and agents are only picked. */
const MAX_SORTABLE_LINE_COUNT = 30;

export const AssignmentList: FC<Props> = ({editor, banners}) => {
  const {date, plan, chooseAgents} = editor;
  const {t} = useTranslation();
  const refreshProps = useSyncRefresh();
  const isEditable = useReadOnlyReason() === null;
  const staff = useAppSelector(selectStaffByRole);
  const workloads = useWorkloads(date);
  const rows = useMemo(() => buildAssignRows(plan, staff), [plan, staff]);
  const [openLineId, setOpenLineId] = useState<string | null>(null);
  const isSortable = isEditable && plan.length <= MAX_SORTABLE_LINE_COUNT;
  const openPlan = plan.find(({line}) => line.id === openLineId);

  const renderRow = useCallback(
    ({item: row}: {item: AssignRow}): ReactElement => {
      switch (row.type) {
        case 'line':
          return (
            <LineCard
              linePlan={row.linePlan}
              caption={describeWorkload(t, [row.linePlan], workloads)}
              visitedCount={workloads.get(row.key)?.visitedCount ?? 0}
              isEditable={isEditable}
              isDraggable={isSortable}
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
    [t, workloads, isEditable, isSortable],
  );

  return (
    <>
      {isSortable ? (
        <SortableAssignments
          {...refreshProps}
          rows={rows}
          renderRow={renderRow}
          header={banners}
          onDrop={chooseAgents}
        />
      ) : (
        <ScreenList
          {...refreshProps}
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          ListHeaderComponent={banners}
        />
      )}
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
