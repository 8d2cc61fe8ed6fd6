import Bike from 'lucide-react-native/icons/bike';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {FormPhoneField} from '../../common/FormPhoneField';
import {FormOptionGroup, FormTextField} from '../../ui';

export type StaffFormMode = 'invite' | 'edit' | 'self' | 'reactivate';

const ROLE_OPTIONS = [
  {value: 'agent', icon: Bike},
  {value: 'head', icon: ClipboardCheck},
  {value: 'owner', icon: KeyRound},
] as const;

/** An owner cannot change their own number or role, because a mistake would lock them out. */
export const StaffFields: FC<{mode: StaffFormMode}> = ({mode}) => {
  const {t} = useTranslation();
  const roleOptions = ROLE_OPTIONS.map(option => ({
    ...option,
    label: t(`domain.role.${option.value}`),
    description: t(`staff.roleDescription.${option.value}`),
  }));
  return (
    <>
      <FormTextField
        name="name"
        label={t('staff.name')}
        autoCapitalize="words"
      />
      <FormPhoneField
        name="phone"
        label={t('auth.phone')}
        hint={t(`staff.phoneHint.${mode}`)}
        isDisabled={mode === 'self'}
      />
      {mode !== 'self' && (
        <FormOptionGroup
          name="role"
          label={t('staff.role')}
          options={roleOptions}
        />
      )}
    </>
  );
};
