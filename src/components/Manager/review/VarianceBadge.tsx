import {formatPaise} from '@dinavaravu/domain';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../ui';

type Props = {variance: number; hasAmount?: boolean};

export const VarianceBadge: FC<Props> = ({variance, hasAmount}) => {
  const {t} = useTranslation();
  if (variance === 0) {
    return <Badge tone="success" icon={Check} label={t('review.matches')} />;
  }
  const label = t(variance < 0 ? 'review.short' : 'review.excess');
  return (
    <Badge
      tone={variance < 0 ? 'danger' : 'warning'}
      icon={TriangleAlert}
      label={
        hasAmount ? `${formatPaise(Math.abs(variance))} · ${label}` : label
      }
    />
  );
};
