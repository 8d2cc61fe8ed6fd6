import X from 'lucide-react-native/icons/x';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../theme';
import {Column} from './Column';
import {FormScrollView} from './FormScrollView';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Row} from './Row';
import {Text} from './Text';
import type {SheetProps} from './types';

type Props = SheetProps & {
  subtitle?: string;
  /** Shown beside the title, such as a running total. */
  trailing?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls itself. The sheet then takes its full height. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** Its children are mounted only while it is visible. */
export const BottomSheet: FC<Props> = ({
  isVisible,
  title,
  subtitle,
  trailing,
  footer,
  isScrollable = true,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }
  const body = (
    <Column gap="md" isFlexible={!isScrollable} style={styles.section}>
      {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
      {children}
    </Column>
  );
  return (
    <Overlay label={title} position="bottom" onClose={onClose}>
      <View
        style={[
          styles.sheet,
          !isScrollable && styles.fullHeight,
          {paddingBottom: insets.bottom + spacing.xs},
        ]}>
        <Row gap="xs" style={styles.header}>
          <Row isWrapping justify="space-between" style={styles.titles}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {trailing}
          </Row>
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        {isScrollable ? (
          <FormScrollView alwaysBounceVertical={false}>{body}</FormScrollView>
        ) : (
          body
        )}
        {footer ? (
          <Column gap="sm" style={styles.section}>
            {footer}
          </Column>
        ) : null}
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: {flexGrow: 1},
  header: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
  },
  titles: {flex: 1, paddingVertical: spacing.sm},
  section: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
