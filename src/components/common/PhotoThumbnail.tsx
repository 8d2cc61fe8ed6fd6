import ImageOff from 'lucide-react-native/icons/image-off';
import {type FC, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {usePhotoUri} from '../../features/photos/usePhotoUri';
import {colors, radii, sizes} from '../../theme';
import {Skeleton, Touchable} from '../ui';
import {PhotoViewer} from './PhotoViewer';

type Props = {
  photoKey: string;
  /** The accessibility label and the viewer's title. */
  label: string;
  size?: number;
};

/** Opens the full-screen viewer when pressed. */
export const PhotoThumbnail: FC<Props> = ({
  photoKey,
  label,
  size = sizes.touchTarget,
}) => {
  const {data: uri, isPending, isError} = usePhotoUri(photoKey, 'thumbnail');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const dimensions = {width: size, height: size};
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.centered, dimensions]}>
        <View style={[styles.centered, styles.frame, dimensions]}>
          {uri ? (
            <Image source={{uri}} resizeMethod="resize" style={dimensions} />
          ) : null}
          {isPending && <Skeleton {...dimensions} />}
          {isError && (
            <ImageOff color={colors.textSecondary} size={sizes.icon} />
          )}
        </View>
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photoKey={photoKey}
          title={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  frame: {
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
});
