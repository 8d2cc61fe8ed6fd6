import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {RowErrorRow} from '../../components/Manager/import/RowErrorRow';
import {Banner, Screen, ScreenList, StackHeader} from '../../components/ui';
import {useImportPreview} from '../../features/imports/useImportPreview';
import type {AppScreenProps} from '../../navigation/types';

export const ImportRowErrorsScreen: FC<AppScreenProps<'ImportRowErrors'>> = ({
  route,
}) => {
  const {t} = useTranslation();
  const {fileName, rowErrors} = useImportPreview(route.params.uploadId);
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('import.rowsToFix', {count: rowErrors.length})}
          subtitle={fileName}
        />
      }>
      <ScreenList
        variant="grouped"
        data={rowErrors}
        keyExtractor={({sheetName, row}) => `${sheetName}:${row}`}
        renderItem={({item}) => <RowErrorRow rowError={item} />}
        ListHeaderComponent={<Banner message={t('import.fixAndRepeat')} />}
      />
    </Screen>
  );
};
