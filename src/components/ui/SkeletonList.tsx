import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../theme';
import {Column} from './Column';
import {ListCard} from './ListCard';
import {Row} from './Row';
import {Skeleton} from './Skeleton';

type Props = {
  rowCount?: number;
  /** Adds a block with the size of a `SummaryCard` above the rows. */
  hasSummary?: boolean;
};

export const SkeletonList: FC<Props> = ({rowCount = 5, hasSummary}) => {
  const {t} = useTranslation();
  return (
    <Column
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md">
      {hasSummary && <Skeleton height={150} radius={radii.hero} />}
      <ListCard>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={sizes.tile} height={sizes.tile} />
            <Column isFlexible gap="sm">
              <Skeleton width="70%" />
              <Skeleton width="45%" height={10} />
            </Column>
            <Skeleton width={56} />
          </Row>
        ))}
      </ListCard>
    </Column>
  );
};

const styles = StyleSheet.create({row: {paddingVertical: spacing.md}});
