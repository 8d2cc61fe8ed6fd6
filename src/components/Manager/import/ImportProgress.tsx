import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {ImportStep} from '../../../features/imports/useImportCommit';
import {colors} from '../../../theme';
import {EmptyState, ProgressBar, Row, Text} from '../../ui';

const STEPS: ImportStep[] = ['reading', 'saving', 'syncing'];

export const ImportProgress: FC<{step: ImportStep}> = ({step}) => {
  const {t} = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  const label = t('import.stepCount', {step: stepNumber, total: STEPS.length});
  return (
    <EmptyState
      icon={FileSpreadsheet}
      title={t(`import.steps.${step}.title`)}
      message={t(`import.steps.${step}.message`)}>
      <ProgressBar value={stepNumber} total={STEPS.length + 1} label={label} />
      <Row justify="center">
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      </Row>
    </EmptyState>
  );
};
