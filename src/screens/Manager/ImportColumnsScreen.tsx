import {IMPORT_FIELDS, SCHEDULE_TYPES} from '@dinavaravu/domain';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {ImportColumnRow} from '../../components/Manager/import/ImportColumnRow';
import {MissingColumnsBanners} from '../../components/Manager/import/MissingColumnsBanners';
import {
  Button,
  OptionSheet,
  Screen,
  ScreenList,
  SelectField,
  showToast,
  StackHeader,
  Text,
} from '../../components/ui';
import {
  useColumnRematch,
  useImportPreview,
} from '../../features/imports/useImportPreview';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {AppScreenProps} from '../../navigation/types';

const FIELD_CHOICES = [...IMPORT_FIELDS, 'unused'] as const;

export const ImportColumnsScreen: FC<AppScreenProps<'ImportColumns'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const preview = useImportPreview(route.params.uploadId);
  const rematch = useColumnRematch(route.params.uploadId);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedColumn = preview.columns.find(
    column => column.key === selectedKey,
  );
  const savingKey = rematch.isPending
    ? rematch.variables.columns?.[0]?.key
    : undefined;
  const hasSchedules = preview.columns.some(
    column => column.field === 'scheduleType' && column.sampleValue,
  );

  const changeMapping = (mapping: Schemas['ImportMapping']) =>
    rematch.mutate(mapping, {
      onError: error => showToast(getErrorMessage(error), 'danger'),
    });

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('import.matchColumns')}
          subtitle={preview.fileName}
        />
      }
      footer={
        <Button
          label={t('common.done')}
          isLoading={rematch.isPending}
          onPress={navigation.goBack}
        />
      }>
      <ScreenList
        variant="grouped"
        data={preview.columns}
        keyExtractor={column => column.key}
        renderItem={({item}) => (
          <ImportColumnRow
            column={item}
            isSaving={item.key === savingKey}
            onPress={setSelectedKey}
          />
        )}
        ListHeaderComponent={
          <>
            <MissingColumnsBanners preview={preview} />
            {!hasSchedules && (
              <SelectField
                label={t('import.defaultSchedule')}
                options={SCHEDULE_TYPES.map(value => ({
                  value,
                  label: t(`domain.scheduleType.${value}`),
                }))}
                value={preview.defaultScheduleType ?? null}
                isDisabled={rematch.isPending}
                onChange={defaultScheduleType =>
                  changeMapping({defaultScheduleType})
                }
              />
            )}
            <Text tone="secondary">{t('import.columnsHint')}</Text>
          </>
        }
      />
      <OptionSheet
        // Each change builds on the preview that the previous one returns.
        isVisible={selectedColumn !== undefined && !rematch.isPending}
        title={t('import.columnQuestion', {
          header: selectedColumn?.header ?? '',
        })}
        subtitle={selectedColumn?.sampleValue}
        options={FIELD_CHOICES.map(value => ({
          value,
          label: t(`import.fields.${value}`),
        }))}
        value={selectedColumn?.field ?? null}
        onChange={field =>
          selectedColumn &&
          changeMapping({columns: [{key: selectedColumn.key, field}]})
        }
        onClose={() => setSelectedKey(null)}
      />
    </Screen>
  );
};
