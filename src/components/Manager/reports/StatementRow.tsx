import {formatPaise} from '@dinavaravu/domain';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {translateReason} from '../../../locales/translateReason';
import {joinLabels} from '../../../utils/joinLabels';
import {
  type IconStyle,
  PAYMENT_METHOD_STYLES,
  VOIDED_STYLE,
} from '../../common/recordStyles';
import {AmountText, ListRow, Text} from '../../ui';

type Props = {row: Schemas['StatementRow']};

const KIND_STYLES: Record<Props['row']['kind'], IconStyle> = {
  loan_start: {icon: Flag, tone: 'brand'},
  opening_paid: {icon: NotebookText, tone: 'neutral'},
  brought_forward: {icon: CornerDownRight, tone: 'neutral'},
  payment: PAYMENT_METHOD_STYLES.cash,
  discount: {icon: BadgePercent, tone: 'warning'},
  write_off: {icon: Eraser, tone: 'danger'},
};

export const StatementRow = memo<Props>(({row}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const {kind, method, amount, balance, isVoided, reason} = row;
  const iconStyle = method ? PAYMENT_METHOD_STYLES[method] : KIND_STYLES[kind];

  return (
    <ListRow
      {...(isVoided ? VOIDED_STYLE : iconStyle)}
      title={
        method
          ? t(`domain.method.${method}`)
          : t(`reports.statement.row.${kind}`)
      }
      subtitle={formatDate(row.date)}
      trailing={
        amount === null ? (
          <AmountText paise={balance} />
        ) : (
          <View>
            <AmountText
              align="right"
              paise={amount}
              isStruckThrough={isVoided}
            />
            <Text variant="caption" tone="secondary" align="right">
              {t('reports.statement.balance', {amount: formatPaise(balance)})}
            </Text>
          </View>
        )
      }>
      {reason ? (
        <Text variant="caption" tone={isVoided ? 'error' : 'secondary'}>
          {joinLabels(
            isVoided && t('domain.voided'),
            translateReason(t, reason),
          )}
        </Text>
      ) : null}
    </ListRow>
  );
});
