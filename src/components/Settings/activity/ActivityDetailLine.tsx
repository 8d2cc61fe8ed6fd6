import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {formatDetailValue} from '../../../features/activity/formatDetail';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {colors, sizes, spacing} from '../../../theme';
import {Text} from '../../ui';

export const ActivityDetailLine: FC<Schemas['ActivityDetail']> = ({
  field,
  before,
  after,
}) => {
  const {t} = useTranslation();
  const formatters = {t, ...useDateFormat()};
  const label = t([`activity.field.${field}`, 'activity.value.other']);
  const afterText = formatDetailValue(formatters, field, after);
  const beforeText =
    before === undefined ? null : formatDetailValue(formatters, field, before);
  return (
    <View
      accessible
      role="group"
      aria-label={
        beforeText === null
          ? `${label}: ${afterText}`
          : t('activity.change', {label, beforeText, afterText})
      }
      style={styles.line}>
      <Text variant="caption" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.line}>
        {beforeText !== null && (
          <>
            <Text tone="secondary" align="right" style={styles.replaced}>
              {beforeText}
            </Text>
            <ArrowRight color={colors.textSecondary} size={sizes.iconSmall} />
          </>
        )}
        <Text variant="label" align="right">
          {afterText}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  label: {flexGrow: 1},
  replaced: {textDecorationLine: 'line-through'},
});
