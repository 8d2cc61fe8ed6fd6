import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, typography} from '../../theme';
import {IconButton} from './IconButton';
import {Input} from './Input';
import {Row} from './Row';
import {useSurfaceColors} from './SurfaceContext';

type Props = {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export const SearchField: FC<Props> = ({placeholder, value, onChangeText}) => {
  const {t} = useTranslation();
  const surface = useSurfaceColors();
  return (
    <Row style={[styles.field, {backgroundColor: surface.control}]}>
      <Search color={colors.textSecondary} size={sizes.icon} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          tone="neutral"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  field: {borderRadius: radii.input, paddingLeft: spacing.md},
  input: {fontSize: typography.body.fontSize},
});
