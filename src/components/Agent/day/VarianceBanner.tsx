import {calculateVariance} from '@dinavaravu/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText, Banner} from '../../ui';

type Props = {countedCash: number; expectedCash: number};

export const VarianceBanner: FC<Props> = ({countedCash, expectedCash}) => {
  const {t} = useTranslation();
  const variance = calculateVariance(countedCash, expectedCash);
  if (variance === 0) {
    return (
      <Banner
        tone="success"
        message={t('day.varianceNone')}
        trailing={<AmountText variant="heading" tone="success" paise={0} />}
      />
    );
  }
  const tone = variance < 0 ? 'danger' : 'warning';
  return (
    <Banner
      tone={tone}
      icon={TriangleAlert}
      message={t(variance < 0 ? 'day.varianceShort' : 'day.varianceExcess')}
      trailing={
        <AmountText
          variant="heading"
          tone={tone}
          paise={variance}
          hasPlusSign
        />
      }
    />
  );
};
