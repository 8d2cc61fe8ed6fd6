import {FormikProvider, useFormik} from 'formik';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormPhoneField} from '../../components/common/FormPhoneField';
import {PhotoField} from '../../components/common/PhotoField';
import {StatusBanners} from '../../components/common/StatusBanners';
import {DeleteCustomerButton} from '../../components/Manager/customers/DeleteCustomerButton';
import {DuplicateWarning} from '../../components/Manager/customers/DuplicateWarning';
import {LinePositionFields} from '../../components/Manager/customers/LinePositionFields';
import {PinField} from '../../components/Manager/customers/PinField';
import {SaveButton} from '../../components/common/SaveButton';
import {useSaveChange} from '../../components/Manager/edits/useSaveChange';
import {
  DiscardDialog,
  FormTextField,
  Screen,
  StackHeader,
} from '../../components/ui';
import {
  createCustomerValues,
  customerSchema,
  type CustomerValues,
  toCustomerInput,
  toCustomerValues,
} from '../../features/customers/customerForm';
import {useCustomerDraft} from '../../features/customers/useCustomerDraft';
import {buildEdit} from '../../features/forms/buildEdit';
import {
  selectCustomersById,
  selectCustomersByLineId,
} from '../../features/records/customerSelectors';
import {selectLines} from '../../features/records/lineSelectors';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {createId} from '../../utils/createId';

export const CustomerFormScreen: FC<AppScreenProps<'CustomerForm'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const queueChange = useSaveChange();
  const [customerId] = useState(() => route.params?.customerId ?? createId());
  const isNew = !route.params?.customerId;
  const customer = useAppSelector(state =>
    selectCustomersById(state).get(customerId),
  );
  const customersByLineId = useAppSelector(selectCustomersByLineId);
  const lines = useAppSelector(selectLines);
  const onlyLineId = lines.length === 1 ? lines[0]?.id : undefined;
  const [initialValues] = useState(() =>
    customer
      ? toCustomerValues(customer, customersByLineId.get(customer.lineId) ?? [])
      : createCustomerValues(route.params?.lineId ?? onlyLineId),
  );

  const form = useFormik({
    initialValues,
    validationSchema: customerSchema,
    onSubmit: saveCustomer,
  });
  const {allowLeaving, dialogProps} = useDiscardGuard(form.dirty);
  useCustomerDraft(form, route.params?.customerId);

  function saveCustomer(values: CustomerValues): void {
    const lineCustomers = customersByLineId.get(values.lineId) ?? [];
    const payload = buildEdit(
      isNew
        ? null
        : toCustomerInput(initialValues, initialValues, lineCustomers),
      toCustomerInput(values, initialValues, lineCustomers),
    );
    const newPhotoKey =
      values.photoKey === initialValues.photoKey ? null : values.photoKey;
    if (
      !queueChange(
        {entityType: 'customer', entityId: customerId, payload},
        t('customers.saved'),
        newPhotoKey,
      )
    ) {
      form.setSubmitting(false);
      return;
    }
    allowLeaving();
    if (isNew) {
      navigation.replace('LoanForm', {customerId, isNewCustomer: true});
    } else {
      navigation.goBack();
    }
  }

  const closeCustomer = (): void => {
    allowLeaving();
    navigation.pop(2);
  };

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <StackHeader
            title={t(isNew ? 'customers.form.newTitle' : 'customers.edit')}
          />
        }
        footer={
          <SaveButton
            label={t(isNew ? 'customers.form.saveNew' : 'customers.form.save')}
          />
        }>
        <StatusBanners />
        <FormTextField
          name="name"
          label={t('customers.form.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormPhoneField
          name="phone"
          isOptional
          label={t('customers.form.phone')}
        />
        <DuplicateWarning customerId={customerId} />
        <LinePositionFields customerId={customerId} />
        <FormTextField
          name="address"
          isOptional
          multiline
          label={t('customers.form.address')}
        />
        <PinField />
        <PhotoField
          name="photoKey"
          isOptional
          label={t('customers.form.photo')}
        />
        {!isNew && customer && (
          <DeleteCustomerButton customer={customer} onDeleted={closeCustomer} />
        )}
        <DiscardDialog {...dialogProps} />
      </Screen>
    </FormikProvider>
  );
};
