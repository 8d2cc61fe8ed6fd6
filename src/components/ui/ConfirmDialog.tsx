import type {LucideIcon} from 'lucide-react-native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Banner} from './Banner';
import {Button} from './Button';
import {Column} from './Column';
import {FormScrollView} from './FormScrollView';
import {IconTile} from './IconTile';
import {Overlay} from './Overlay';
import {Text} from './Text';

type Props = {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The translated cause of a failed confirmation. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export const ConfirmDialog: FC<Props> = ({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}) => {
  const {t} = useTranslation();
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay label={title} position="center" onClose={onCancel}>
      <FormScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}>
        <Column gap="sm" align="center">
          {icon && (
            <IconTile
              icon={icon}
              size="large"
              tone={isDestructive ? 'danger' : 'brand'}
            />
          )}
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {message ? (
            <Text tone="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </Column>
        {children}
        {error ? <Banner tone="danger" message={error} /> : null}
        <Column gap="sm">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant={isDestructive ? 'primary' : 'outline'}
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </Column>
      </FormScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
  },
  content: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl},
});
