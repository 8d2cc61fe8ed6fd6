import {type FormikContextType, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import type {Schema} from 'yup';
import {
  type BusinessPatch,
  useBusinessPatch,
} from '../../features/business/useBusinessPatch';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {type DiscardGuard, useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {showToast} from '../ui';

type BusinessForm<Values> = {
  form: FormikContextType<Values>;
  discardDialogProps: DiscardGuard['dialogProps'];
};

/** A form that patches the business and closes its screen. A failed save keeps the values. */
export const useBusinessForm = <Values extends BusinessPatch>(
  initialValues: Values,
  validationSchema: Schema,
): BusinessForm<Values> => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const patchBusiness = useBusinessPatch();
  const getErrorMessage = useErrorMessage();

  const form = useFormik<Values>({
    initialValues,
    validationSchema,
    async onSubmit(values) {
      try {
        await patchBusiness(values);
        showToast(t('settings.saved'));
        guard.allowLeaving();
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      } catch (error) {
        showToast(getErrorMessage(error), 'danger');
      }
    },
  });
  const guard = useDiscardGuard(form.dirty);
  return {form, discardDialogProps: guard.dialogProps};
};
