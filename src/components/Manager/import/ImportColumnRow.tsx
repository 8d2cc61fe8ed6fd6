import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {Schemas} from '../../../api/types';
import {colors} from '../../../theme';
import {Badge, ListRow} from '../../ui';

type Props = {
  column: Schemas['ImportColumn'];
  isSaving: boolean;
  onPress: (key: string) => void;
};

export const ImportColumnRow = memo(({column, isSaving, onPress}: Props) => {
  const {t} = useTranslation();
  const isUsed = column.field !== 'unused';
  return (
    <ListRow
      hasChevron
      title={column.header}
      subtitle={column.sampleValue || t('import.emptyColumn')}
      trailing={
        isSaving ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.textSecondary}
          />
        ) : (
          <Badge
            label={t(`import.fields.${column.field}`)}
            tone={isUsed ? 'success' : 'neutral'}
            icon={isUsed ? Check : undefined}
          />
        )
      }
      onPress={() => onPress(column.key)}
    />
  );
});
