import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, type TextVariant} from '../../theme';
import {estimateLongestWordWidth} from './estimateLongestWordWidth';
import {Row} from './Row';
import {Text} from './Text';

export type HeaderTitleProps = {
  title: string;
  subtitle?: string | null;
  /** Icon buttons and badges. */
  actions?: ReactNode;
};

type Props = HeaderTitleProps & {
  leading?: ReactNode;
  titleVariant: TextVariant;
};

/** The scale limit keeps a one-word Tamil tab title on one line beside a badge and a button. */
const TAB_TITLE_PROPS = {maxFontSizeMultiplier: 1.15, testID: 'tab-title'};

const MIN_TITLE_WIDTH = 100;

/** A heading can be a customer's name. The actions move under it rather than break one of its words. */
const getTitleWidth = (title: string, variant: TextVariant): number =>
  variant === 'heading'
    ? Math.max(MIN_TITLE_WIDTH, estimateLongestWordWidth(title, variant))
    : MIN_TITLE_WIDTH;

export const HeaderTitleRow: FC<Props> = ({
  title,
  subtitle,
  actions,
  leading,
  titleVariant,
}) => (
  <Row isWrapping justify="flex-end" style={styles.row}>
    {leading}
    <View
      style={[styles.titles, {flexBasis: getTitleWidth(title, titleVariant)}]}>
      <Text
        role="heading"
        variant={titleVariant}
        {...(titleVariant === 'title' && TAB_TITLE_PROPS)}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
    {actions ? <Row>{actions}</Row> : null}
  </Row>
);

const styles = StyleSheet.create({
  row: {rowGap: 0},
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
