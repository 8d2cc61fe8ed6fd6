import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {type DayPhoto, PHOTOS_PER_ROW} from '../../../features/review/dayRows';
import {spacing} from '../../../theme';
import {PhotoThumbnail} from '../../common/PhotoThumbnail';
import {AmountText, Row, Text} from '../../ui';
import {describeRecord} from './describeRecord';

export const PhotoRow: FC<{photos: DayPhoto[]}> = ({photos}) => {
  const {t} = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const size =
    Math.floor((rowWidth + spacing.sm) / PHOTOS_PER_ROW) - spacing.sm;
  const cellStyle = {width: size, gap: spacing.xs, paddingBottom: spacing.md};
  return (
    <Row align="flex-start">
      {photos.map(({photoKey, record}) => {
        const {title} = describeRecord(t, record);
        return (
          <View key={record.id} style={cellStyle}>
            <PhotoThumbnail
              photoKey={photoKey}
              size={size}
              label={t('review.photoOf', {name: title})}
            />
            <View>
              <AmountText
                variant="caption"
                weight="medium"
                paise={record.amount}
                isStruckThrough={Boolean(record.voidedAt)}
              />
              <Text variant="caption" tone="secondary">
                {title}
              </Text>
            </View>
          </View>
        );
      })}
    </Row>
  );
};
