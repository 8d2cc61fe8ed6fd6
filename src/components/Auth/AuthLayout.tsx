import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {spacing} from '../../theme';
import {Column, HeaderPanel, HeroCard, Logo, Screen, Text} from '../ui';

type Props = {
  title: string;
  subtitle: string;
  children: ReactNode;
  footer?: ReactNode;
};

const CARD_OVERLAP = 72;

/** The logo gives way to the keyboard, so that the field and its button stay in view. */
export const AuthLayout: FC<Props> = ({title, subtitle, children, footer}) => {
  const {t} = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const header = (
    <View>
      <HeaderPanel>
        <View style={styles.panel}>
          {!isKeyboardVisible && (
            <Column align="center" style={styles.brand}>
              <Logo size={84} />
              <Text variant="display" style={styles.name}>
                {t('common.appName', {lng: 'en'})}
              </Text>
              <Text tone="secondary">{t('common.appName', {lng: 'ta'})}</Text>
            </Column>
          )}
        </View>
      </HeaderPanel>
      <HeroCard style={styles.card}>
        <View>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text align="center">{subtitle}</Text>
        </View>
        {children}
      </HeroCard>
    </View>
  );
  return (
    <Screen header={header} isHeaderScrollable>
      <View style={styles.footer}>{footer}</View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panel: {paddingBottom: CARD_OVERLAP - spacing.sm},
  brand: {paddingTop: 36, paddingBottom: spacing.xl},
  name: {marginTop: spacing.md},
  card: {zIndex: 2, marginTop: -CARD_OVERLAP, marginHorizontal: spacing.gutter},
  footer: {flexGrow: 1, justifyContent: 'flex-end'},
});
