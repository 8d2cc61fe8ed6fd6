import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Row} from './Row';
import {Text} from './Text';

type Props = {
  title: string;
  /** Right-aligned secondary text, such as a count. */
  caption?: string;
  trailing?: ReactNode;
  variant?: 'heading' | 'label';
};

export const SectionHeader: FC<Props> = ({
  title,
  caption,
  trailing,
  variant = 'heading',
}) => (
  <Row style={styles.header}>
    <Text role="heading" variant={variant} style={styles.title}>
      {title}
    </Text>
    {caption ? (
      <Text
        variant="caption"
        tone="secondary"
        align="right"
        style={styles.caption}>
        {caption}
      </Text>
    ) : null}
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  header: {paddingTop: spacing.xs},
  title: {flex: 1},
  caption: {maxWidth: '50%'},
});
