import UserX from 'lucide-react-native/icons/user-x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {LinePlan} from '../../../features/assignments/plan';
import {selectStaffByRole} from '../../../features/assignments/selectors';
import type {PlanEditor} from '../../../features/assignments/usePlanEditor';
import {useWorkloads} from '../../../features/assignments/useWorkloads';
import {useAppSelector} from '../../../store/hooks';
import {sizes} from '../../../theme';
import {Avatar, Button, OptionSheet} from '../../ui';
import {describeWorkload} from './describeWorkload';

type Props = {editor: PlanEditor; linePlan: LinePlan; onClose: () => void};

export const AgentSheet: FC<Props> = ({
  editor,
  linePlan: {line, agentId},
  onClose,
}) => {
  const {t} = useTranslation();
  const workloads = useWorkloads(editor.date);
  const hasStarted = workloads.get(line.id)?.hasStarted;
  const options = useAppSelector(selectStaffByRole)
    .filter(member => member.active)
    .map(({id, name, role}) => ({
      value: id,
      label: name,
      leading: <Avatar name={name} size={sizes.tile} />,
      description: [
        id === line.defaultAgentId && t('assign.defaultAgent'),
        role !== 'agent' && t(`domain.role.${role}`),
        describeWorkload(
          t,
          editor.plan.filter(linePlan => linePlan.agentId === id),
          workloads,
        ),
      ]
        .filter(Boolean)
        .join('\n'),
    }));

  const unassignLine = (): void => {
    editor.chooseAgents({[line.id]: null});
    onClose();
  };

  return (
    <OptionSheet
      isVisible
      title={line.name}
      subtitle={t(hasStarted ? 'assign.startedHint' : 'assign.pickHint')}
      options={options}
      value={agentId}
      footer={
        agentId !== null && (
          <Button
            variant="outline"
            icon={UserX}
            label={t('assign.unassign')}
            onPress={unassignLine}
          />
        )
      }
      onChange={staffId => editor.chooseAgents({[line.id]: staffId})}
      onClose={onClose}
    />
  );
};
