import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {NO_AGENT} from '../../../features/lines/lineForm';
import {selectStaff} from '../../../features/records/cacheSelectors';
import {useAppSelector} from '../../../store/hooks';
import {FormSelectField, useFormField, WeekdayPicker} from '../../ui';

export const LineDefaultsFields: FC = () => {
  const {t} = useTranslation();
  const agentId = useFormField<string>('defaultAgentId').value;
  const weekdays = useFormField<number[]>('collectionWeekdays');
  const staffOptions = useAppSelector(selectStaff)
    .filter(member => member.active || member.id === agentId)
    .map(member => ({
      value: member.id,
      label: member.name,
      description: t(
        member.active ? `domain.role.${member.role}` : 'errors.staff_inactive',
      ),
    }));
  return (
    <>
      <FormSelectField
        name="defaultAgentId"
        label={t('lines.form.defaultAgent')}
        hint={t('lines.form.defaultAgentHint')}
        options={[
          {value: NO_AGENT, label: t('lines.form.noAgent')},
          ...staffOptions,
        ]}
      />
      <WeekdayPicker
        label={t('lines.form.weekdays')}
        hint={t('lines.form.weekdaysHint')}
        value={weekdays.value}
        onChange={weekdays.setValue}
      />
    </>
  );
};
