import {FormikProvider, useFormik} from 'formik';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {OfflineBanner} from '../../components/Settings/OfflineBanner';
import {SaveButton} from '../../components/common/SaveButton';
import {InvitationSheet} from '../../components/Settings/staff/InvitationSheet';
import {StaffActions} from '../../components/Settings/staff/StaffActions';
import {
  StaffFields,
  type StaffFormMode,
} from '../../components/Settings/staff/StaffFields';
import {
  Banner,
  DiscardDialog,
  Screen,
  showToast,
  StackHeader,
} from '../../components/ui';
import {
  selectCurrentStaff,
  selectStaffById,
} from '../../features/records/cacheSelectors';
import {
  getStaffValues,
  saveStaff,
  staffSchema,
  type StaffValues,
} from '../../features/staff/staffForm';
import {useOnlineCommand} from '../../features/sync/useOnlineCommand';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {createId} from '../../utils/createId';

function getFormMode(
  member: Schemas['Staff'] | undefined,
  currentStaffId: string,
): StaffFormMode {
  if (!member) {
    return 'invite';
  }
  if (member.id === currentStaffId) {
    return 'self';
  }
  return member.active ? 'edit' : 'reactivate';
}

export const StaffFormScreen: FC<AppScreenProps<'StaffForm'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [staffId] = useState(() => route.params?.staffId ?? createId());
  // The member as the screen opened, so that the sync after a save does not change the mode.
  const [member] = useState(useAppSelector(selectStaffById).get(staffId));
  const mode = getFormMode(member, useAppSelector(selectCurrentStaff).id);
  const saving = useOnlineCommand((api, values: StaffValues) =>
    saveStaff(api, values, mode === 'reactivate'),
  );

  const form = useFormik<StaffValues>({
    initialValues: getStaffValues(staffId, member),
    validationSchema: staffSchema,
    async onSubmit(values, {setFieldError}) {
      try {
        const {name} = await saving.mutateAsync(values);
        showToast(t(`staff.saved.${mode}`, {name}));
        if (mode !== 'invite') {
          closeScreen();
        }
      } catch (error) {
        if (getErrorCode(error) === 'phone_in_use') {
          setFieldError('phone', getErrorMessage(error));
        } else {
          showToast(getErrorMessage(error), 'danger');
        }
      }
    },
  });
  const guard = useDiscardGuard(form.dirty);

  const closeScreen = (): void => {
    guard.allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={member?.name ?? t('staff.invite')} />}
        footer={<SaveButton label={t(`staff.submit.${mode}`)} />}>
        <OfflineBanner />
        {mode === 'reactivate' && (
          <Banner
            title={t('staff.inactive')}
            message={t('staff.reactivateMessage')}
          />
        )}
        <StaffFields mode={mode} />
        {member && mode === 'edit' && (
          <StaffActions
            member={member}
            onDeactivated={() => {
              showToast(t('staff.deactivated', {name: member.name}));
              closeScreen();
            }}
          />
        )}
      </Screen>
      {mode === 'invite' && saving.data && (
        <InvitationSheet member={saving.data} onClose={closeScreen} />
      )}
      <DiscardDialog {...guard.dialogProps} />
    </FormikProvider>
  );
};
