import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, type TextVariant} from '../../theme';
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

export const HeaderTitleRow: FC<Props> = ({
  title,
  subtitle,
  actions,
  leading,
  titleVariant,
}) => (
  <Row isWrapping justify="flex-end" style={styles.row}>
    {leading}
    <View style={styles.titles}>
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
    flexBasis: 100,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
