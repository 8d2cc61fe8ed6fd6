import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Trash from 'lucide-react-native/icons/trash';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {usePhotoCapture} from '../../features/photos/usePhotoCapture';
import {useServices} from '../../hooks/useServices';
import {colors, sizes} from '../../theme';
import {
  Button,
  Column,
  ConfirmDialog,
  Field,
  type FieldProps,
  IconButton,
  InputFrame,
  Row,
  Text,
  Touchable,
  useFormField,
} from '../ui';
import {PhotoThumbnail} from './PhotoThumbnail';

type Props = Omit<FieldProps, 'error'> & {
  name: string;
  /** Shows `label` as a link while there is no photo. */
  isLink?: boolean;
};

/** A Formik field whose value is a photo key or null. */
export const PhotoField: FC<Props> = ({name, isLink, ...fieldProps}) => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {value: photoKey, error, setValue} = useFormField<string | null>(name);
  const {status, takePhoto, resetStatus} = usePhotoCapture(setValue);
  const isCapturing = status === 'capturing';
  const shownError = status === 'failed' ? t('photo.failed') : error;

  const openSettings = (): void => {
    resetStatus();
    permissions.openSettings();
  };

  const takeButton = isLink ? (
    <Button
      variant="link"
      icon={Camera}
      label={fieldProps.label}
      isDisabled={isCapturing}
      onPress={takePhoto}
    />
  ) : (
    <Touchable
      aria-label={t('photo.take')}
      disabled={isCapturing}
      onPress={takePhoto}>
      <InputFrame hasError={Boolean(shownError)} isDisabled={isCapturing}>
        <Camera color={colors.text} size={sizes.icon} />
        <Text variant="heading" weight="medium">
          {t('photo.take')}
        </Text>
      </InputFrame>
    </Touchable>
  );

  return (
    <Field {...fieldProps} error={shownError}>
      {photoKey ? (
        <Row gap="sm">
          <PhotoThumbnail
            photoKey={photoKey}
            label={fieldProps.label}
            size={64}
          />
          <Column isFlexible>
            <Text variant="label" tone="success">
              {t('photo.added')}
            </Text>
          </Column>
          <IconButton
            icon={Camera}
            label={t('photo.retake')}
            isDisabled={isCapturing}
            onPress={takePhoto}
          />
          <IconButton
            icon={Trash}
            label={t('photo.remove')}
            onPress={() => setValue(null)}
          />
        </Row>
      ) : (
        takeButton
      )}
      <ConfirmDialog
        isVisible={status === 'denied'}
        icon={CameraOff}
        title={t('photo.deniedTitle')}
        message={t('photo.deniedMessage')}
        confirmLabel={t('photo.openSettings')}
        onConfirm={openSettings}
        onCancel={resetStatus}
      />
    </Field>
  );
};
