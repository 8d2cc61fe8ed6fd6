import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {HeaderPanel} from './HeaderPanel';
import {HeaderTitleRow, type HeaderTitleProps} from './HeaderTitleRow';
import {IconButton} from './IconButton';

type Props = HeaderTitleProps & {
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  /** A search field or filters. */
  children?: ReactNode;
};

export const StackHeader: FC<Props> = ({onBack, children, ...titleProps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <View style={styles.back}>
      <IconButton
        variant="plain"
        icon={ArrowLeft}
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
    </View>
  );
  return (
    <HeaderPanel isRounded={Boolean(children)}>
      <HeaderTitleRow
        {...titleProps}
        leading={backButton}
        titleVariant="heading"
      />
      {children}
    </HeaderPanel>
  );
};

const styles = StyleSheet.create({
  back: {marginLeft: -spacing.md, marginRight: -spacing.sm},
});
