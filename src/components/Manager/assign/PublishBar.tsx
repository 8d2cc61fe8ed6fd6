import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanEditor} from '../../../features/assignments/usePlanEditor';
import {useWorkloads} from '../../../features/assignments/useWorkloads';
import {selectStaffById} from '../../../features/records/cacheSelectors';
import {selectIsOffline} from '../../../features/sync/selectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useAppSelector} from '../../../store/hooks';
import {
  Banner,
  Button,
  Column,
  ConfirmDialog,
  IconButton,
  Row,
  showToast,
} from '../../ui';

/** Publishes or undoes the changes of one date. Moving a started line needs a confirmation. */
export const PublishBar: FC<{editor: PlanEditor}> = ({editor}) => {
  const {date, changedPlans} = editor;
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const readOnlyReason = useReadOnlyReason();
  const isOffline = useAppSelector(selectIsOffline);
  const staffById = useAppSelector(selectStaffById);
  const workloads = useWorkloads(date);
  const [openDialog, setOpenDialog] = useState<'started' | 'undo' | null>(null);

  const startedLines = changedPlans.flatMap(({line, publishedAgentId}) => {
    const agent = staffById.get(publishedAgentId ?? '');
    const workload = workloads.get(line.id);
    return agent && workload?.hasStarted ? [{line, agent, workload}] : [];
  });

  const publishChanges = (): void => {
    setOpenDialog(null);
    try {
      editor.publishChanges();
      showToast(t(isOffline ? 'assign.savedOffline' : 'assign.published'));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  };

  return (
    <Row>
      <IconButton
        icon={Undo2}
        label={t('assign.undo')}
        onPress={() => setOpenDialog('undo')}
      />
      <Column isFlexible>
        <Button
          icon={Send}
          label={t('assign.publish', {count: changedPlans.length})}
          disabledReason={readOnlyReason}
          onPress={
            startedLines.length > 0
              ? () => setOpenDialog('started')
              : publishChanges
          }
        />
      </Column>
      <ConfirmDialog
        isVisible={openDialog === 'started'}
        icon={TriangleAlert}
        title={t('assign.startedTitle')}
        message={t('assign.startedMessage')}
        confirmLabel={t('assign.moveAnyway')}
        onConfirm={publishChanges}
        onCancel={() => setOpenDialog(null)}>
        {startedLines.map(({line, agent, workload}) => (
          <Banner
            key={line.id}
            tone="warning"
            title={line.name}
            message={t('assign.startedProgress', {
              name: agent.name,
              ...workload,
            })}
          />
        ))}
      </ConfirmDialog>
      <ConfirmDialog
        isVisible={openDialog === 'undo'}
        isDestructive
        icon={Undo2}
        title={t('assign.undoTitle', {count: changedPlans.length})}
        message={changedPlans.map(({line}) => line.name).join(', ')}
        confirmLabel={t('assign.undo')}
        onConfirm={() => editor.discardChanges(date)}
        onCancel={() => setOpenDialog(null)}
      />
    </Row>
  );
};
