import {addDays} from '@dinavaravu/domain';
import {useMutation} from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {loadPlan} from '../../../features/assignments/loadPlan';
import {copyChoices, type LinePlan} from '../../../features/assignments/plan';
import {selectPlanSources} from '../../../features/assignments/selectors';
import type {PlanEditor} from '../../../features/assignments/usePlanEditor';
import {useWorkspace} from '../../../features/workspace/useWorkspace';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useAppSelector} from '../../../store/hooks';
import {
  Banner,
  BottomSheet,
  Button,
  DateField,
  OptionGroup,
  showToast,
} from '../../ui';

type Props = {editor: PlanEditor; onClose: () => void};

export const CopySheet: FC<Props> = ({editor, onClose}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {api} = useWorkspace();
  const getErrorMessage = useErrorMessage();
  const sources = useAppSelector(selectPlanSources);
  const dayBefore = addDays(editor.date, -1);
  const weekBefore = addDays(editor.date, -7);
  const [sourceDate, setSourceDate] = useState(dayBefore);
  const {mutate, isPending, error} = useMutation({
    mutationFn: (date: string) => loadPlan(api, sources, date),
  });

  const applySourcePlan = (sourcePlan: LinePlan[]): void => {
    const choices = copyChoices(editor.plan, sourcePlan, sources.staffById);
    const count = Object.keys(choices).length;
    editor.chooseAgents(choices);
    showToast(
      count > 0 ? t('assign.copied', {count}) : t('assign.nothingCopied'),
      'info',
    );
    onClose();
  };

  return (
    <BottomSheet
      isVisible
      title={t('assign.copyTitle')}
      subtitle={t('assign.copyHint', {date: formatDay(editor.date)})}
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            icon={Copy}
            label={t('assign.copy')}
            isLoading={isPending}
            onPress={() => mutate(sourceDate, {onSuccess: applySourcePlan})}
          />
        </>
      }
      onClose={onClose}>
      <OptionGroup
        isLabelHidden
        label={t('assign.copyFrom')}
        options={[
          {
            value: dayBefore,
            label: t('assign.dayBefore'),
            description: formatDay(dayBefore),
          },
          {
            value: weekBefore,
            label: t('assign.weekBefore'),
            description: formatDay(weekBefore),
          },
        ]}
        value={sourceDate}
        onChange={setSourceDate}
      />
      <DateField
        label={t('assign.copyFrom')}
        value={sourceDate}
        maxDate={dayBefore}
        onChange={setSourceDate}
      />
    </BottomSheet>
  );
};
