import Route from 'lucide-react-native/icons/route';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ImportAction} from '../../components/Manager/import/ImportAction';
import {ImportBreakdown} from '../../components/Manager/import/ImportBreakdown';
import {ImportDone} from '../../components/Manager/import/ImportDone';
import {ImportNotices} from '../../components/Manager/import/ImportNotices';
import {ImportProgress} from '../../components/Manager/import/ImportProgress';
import {ImportSummary} from '../../components/Manager/import/ImportSummary';
import {MissingColumnsBanners} from '../../components/Manager/import/MissingColumnsBanners';
import {Banner, Button, Screen, StackHeader} from '../../components/ui';
import {useImportCommit} from '../../features/imports/useImportCommit';
import {useImportPreview} from '../../features/imports/useImportPreview';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {AppScreenProps} from '../../navigation/types';

export const ImportPreviewScreen: FC<AppScreenProps<'ImportPreview'>> = ({
  navigation,
  route: {params},
}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const preview = useImportPreview(params.uploadId);
  const {commitImport, step, result, error} = useImportCommit();
  const titles = {title: t('import.title'), subtitle: preview.fileName};
  const openColumns = () => navigation.navigate('ImportColumns', params);
  const openRowErrors = () => navigation.navigate('ImportRowErrors', params);
  const openTab = (screen: 'Assign' | 'Customers') =>
    navigation.popTo('ManagerTabs', {screen});

  if (step) {
    return (
      <Screen header={<StackHeader {...titles} />}>
        <ImportProgress step={step} />
      </Screen>
    );
  }
  if (result) {
    return (
      <Screen
        header={<StackHeader {...titles} onBack={() => openTab('Customers')} />}
        footer={
          <>
            <Button
              icon={Route}
              label={t('import.assignLines')}
              onPress={() => openTab('Assign')}
            />
            <Button
              variant="link"
              label={t('import.seeCustomers')}
              onPress={() => openTab('Customers')}
            />
          </>
        }>
        <ImportDone
          result={result}
          rowErrorCount={preview.rowErrors.length}
          onOpenRowErrors={openRowErrors}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<StackHeader {...titles} />}
      footer={
        <>
          {error ? (
            <Banner
              tone="danger"
              title={getErrorMessage(error)}
              message={t('import.safeToRepeat')}
            />
          ) : null}
          <ImportAction
            preview={preview}
            onCommit={() => commitImport(preview.id)}
            onOpenColumns={openColumns}
            onChangeFile={navigation.goBack}
          />
        </>
      }>
      <ImportSummary preview={preview} />
      <MissingColumnsBanners preview={preview} />
      <ImportNotices
        preview={preview}
        onOpenColumns={openColumns}
        onOpenRowErrors={openRowErrors}
      />
      {preview.loanAccountCount > 0 && (
        <>
          <Banner message={t('import.notSavedYet')} />
          <ImportBreakdown preview={preview} />
        </>
      )}
    </Screen>
  );
};
