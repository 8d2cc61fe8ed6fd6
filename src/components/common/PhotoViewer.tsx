import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getErrorCode} from '../../api/errors';
import {usePhotoUri} from '../../features/photos/usePhotoUri';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {colors, spacing} from '../../theme';
import {Column, ErrorState, IconButton, Row, SurfaceContext, Text} from '../ui';

type Props = {photoKey: string; title: string; onClose: () => void};

export const PhotoViewer: FC<Props> = ({photoKey, title, onClose}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const insets = useSafeAreaInsets();
  const photo = usePhotoUri(photoKey, 'full');
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <SurfaceContext value="summary">
        <View
          style={[
            styles.viewer,
            {paddingTop: insets.top, paddingBottom: insets.bottom},
          ]}>
          <Row gap="md" style={styles.header}>
            <Column isFlexible>
              <Text variant="heading">{title}</Text>
            </Column>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <View style={styles.content}>
            {photo.data ? (
              <Image
                alt={title}
                source={{uri: photo.data}}
                resizeMode="contain"
                style={StyleSheet.absoluteFill}
              />
            ) : null}
            {photo.isPending && (
              <ActivityIndicator
                size="large"
                color={colors.brand}
                aria-label={t('common.loading')}
              />
            )}
            {photo.isError && (
              <ErrorState
                icon={ImageOff}
                message={
                  getErrorCode(photo.error) === 'not_found'
                    ? t('photo.notUploaded')
                    : getErrorMessage(photo.error)
                }
                onRetry={photo.refetch}
              />
            )}
          </View>
        </View>
      </SurfaceContext>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: colors.tabBar},
  header: {padding: spacing.gutter},
  content: {flex: 1, justifyContent: 'center'},
});
