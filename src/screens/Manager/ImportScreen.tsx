import FileUp from 'lucide-react-native/icons/file-up';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBanners} from '../../components/common/StatusBanners';
import {UploadErrorBanner} from '../../components/common/UploadErrorBanner';
import {ImportGuide} from '../../components/Manager/import/ImportGuide';
import {ImportProgress} from '../../components/Manager/import/ImportProgress';
import {Button, Screen, showToast, StackHeader} from '../../components/ui';
import {useShareFile} from '../../features/files/useShareFile';
import {useImportUpload} from '../../features/imports/useImportPreview';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import {useLanguage} from '../../hooks/useLanguage';
import type {AppScreenProps} from '../../navigation/types';

export const ImportScreen: FC<AppScreenProps<'Import'>> = ({navigation}) => {
  const {t} = useTranslation();
  const lang = useLanguage();
  const readOnlyReason = useReadOnlyReason();
  const upload = useImportUpload(uploadId =>
    navigation.navigate('ImportPreview', {uploadId}),
  );
  const {shareFile, pendingFileName} = useShareFile(message =>
    showToast(message, 'danger'),
  );

  const shareTemplate = () =>
    shareFile({
      fileName: `dinavaravu-template-${lang}.xlsx`,
      requestFile: api =>
        api.GET('/imports/template', {
          params: {query: {lang}},
          parseAs: 'blob',
        }),
    });

  if (upload.isUploading) {
    return (
      <Screen
        header={
          <StackHeader title={t('import.title')} subtitle={upload.fileName} />
        }>
        <ImportProgress step="reading" />
      </Screen>
    );
  }
  return (
    <Screen
      header={<StackHeader title={t('import.title')} />}
      footer={
        <Button
          icon={FileUp}
          label={t('import.chooseFile')}
          disabledReason={readOnlyReason}
          onPress={upload.pickFile}
        />
      }>
      <StatusBanners />
      <UploadErrorBanner upload={upload} />
      <ImportGuide
        isSharingTemplate={pendingFileName !== null}
        onShareTemplate={shareTemplate}
      />
    </Screen>
  );
};
