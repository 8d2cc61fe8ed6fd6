import {
  calculateVariance,
  formatPaise,
  LIMITS,
  parseRupeesToPaise,
  validateSubmission,
} from '@dinavaravu/domain';
import {FormikProvider, useFormik} from 'formik';
import Send from 'lucide-react-native/icons/send';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import type {Schemas} from '../../../api/types';
import {
  amountSchema,
  noteSchema,
  readAmount,
  toTestResult,
} from '../../../features/forms/fieldSchemas';
import {useSubmitForAgent} from '../../../features/review/commands';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {createId} from '../../../utils/createId';
import {FormSheet} from '../../common/FormSheet';
import {
  Banner,
  Button,
  FormAmountField,
  FormTextField,
  showToast,
  SummaryLine,
} from '../../ui';
import {VarianceBadge} from './VarianceBadge';

type Props = {close: Schemas['CloseDetail']; onClose: () => void};

export const SubmitForAgentSheet: FC<Props> = ({close, onClose}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [submissionId] = useState(createId);
  const command = useSubmitForAgent(submissionId);
  const {expectedCash} = close.totals;

  const form = useFormik({
    initialValues: {countedCash: '', varianceNote: ''},
    validationSchema: object({
      countedCash: amountSchema,
      varianceNote: noteSchema,
    }).test(({countedCash, varianceNote}) =>
      toTestResult(
        validateSubmission({
          countedCash: parseRupeesToPaise(countedCash ?? '') ?? expectedCash,
          expectedCash,
          varianceNote,
        }),
      ),
    ),
    onSubmit: ({countedCash, varianceNote}) =>
      command.mutate(
        {
          daySessionId: close.id,
          countedCash: readAmount(countedCash),
          varianceNote: varianceNote.trim() || null,
          expectedCash,
          unvisitedCount: close.unvisitedCount,
        },
        {
          onSuccess() {
            showToast(t('review.done.submitted'));
            onClose();
          },
        },
      ),
  });
  const countedCash = parseRupeesToPaise(form.values.countedCash);

  return (
    <FormikProvider value={form}>
      <FormSheet
        title={t('review.submitForAgent')}
        subtitle={t('review.submitForAgentMessage', {name: close.agentName})}
        onClose={onClose}
        footer={
          <>
            {command.error && (
              <Banner tone="danger" message={getErrorMessage(command.error)} />
            )}
            <Button
              icon={Send}
              label={t('day.submitForReview')}
              isLoading={command.isPending}
              onPress={form.submitForm}
            />
          </>
        }>
        <SummaryLine
          isTotal
          label={t('day.expectedCash')}
          value={formatPaise(expectedCash)}
        />
        <FormAmountField name="countedCash" label={t('day.countedCash')} />
        {countedCash !== null && (
          <VarianceBadge
            hasAmount
            variance={calculateVariance(countedCash, expectedCash)}
          />
        )}
        <FormTextField
          multiline
          name="varianceNote"
          label={t('common.note')}
          maxLength={LIMITS.noteLength}
        />
      </FormSheet>
    </FormikProvider>
  );
};
