import type {LucideIcon} from 'lucide-react-native';
import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, type Tone} from '../../theme';
import {Column} from './Column';
import {IconTile} from './IconTile';
import {Text} from './Text';

type Props = {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** For an empty section of a screen that has other content. */
  isCompact?: boolean;
  /** The buttons of the next actions. */
  children?: ReactNode;
};

export const EmptyState: FC<Props> = ({
  icon,
  title,
  message,
  tone = 'brand',
  isCompact,
  children,
}) => (
  <Column gap="lg" style={[styles.state, !isCompact && styles.centered]}>
    <Column align="center" gap={isCompact ? 'sm' : 'md'}>
      <IconTile
        icon={icon}
        tone={tone}
        size={isCompact ? 'large' : 'illustration'}
      />
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </Column>
    {children ? <Column gap="md">{children}</Column> : null}
  </Column>
);

const styles = StyleSheet.create({
  state: {paddingHorizontal: spacing.md, paddingVertical: spacing.lg},
  centered: {flexGrow: 1, justifyContent: 'center'},
});
