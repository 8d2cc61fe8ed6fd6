import {getDayStatus} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Badge, StackHeader} from '../../ui';
import {describeDayStatus} from './describeDayStatus';

/** More characters of name and status than this do not fit side by side at 320 dp. */
const MAX_ROW_LENGTH = 24;

type Props = {
  name: string;
  date: string;
  close: Schemas['CloseDetail'] | undefined;
};

export const DayHeader: FC<Props> = ({name, date, close}) => {
  const {t} = useTranslation();
  const day = useDateFormat().formatDay(date);
  if (!close) {
    return <StackHeader title={name} subtitle={day} />;
  }
  const status = describeDayStatus(
    t,
    getDayStatus(close),
    close.isSelfApproved,
  );
  return name.length + status.label.length > MAX_ROW_LENGTH ? (
    <StackHeader title={name} subtitle={`${day} · ${status.label}`} />
  ) : (
    <StackHeader title={name} subtitle={day} actions={<Badge {...status} />} />
  );
};
