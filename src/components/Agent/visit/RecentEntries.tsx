import {RECENT_ENTRY_COUNT} from '@dinavaravu/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {
  describeEntry,
  ENTRY_KIND_STYLES,
  VOIDED_STYLE,
} from '../../common/recordStyles';
import {AmountText, Button, ListCard, ListRow, SectionHeader} from '../../ui';
import {VoidRecordSheet} from '../VoidRecordSheet';

type Props = {
  account: Schemas['LoanAccount'];
  /** The date whose own skips can be voided here, or null. */
  editableDate: string | null;
};

export const RecentEntries = memo<Props>(({account, editableDate}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const navigation = useAppNavigation();
  const [skipToVoid, setSkipToVoid] = useState<{
    entryId: string;
    description: string;
  } | null>(null);

  const renderEntry = (entry: Schemas['RecentEntry'], index: number) => {
    const {id: entryId, isVoided, date} = entry;
    const description = describeEntry(t, entry);
    const rowProps = {
      ...(isVoided ? VOIDED_STYLE : ENTRY_KIND_STYLES[entry.kind]),
      title: description,
      subtitle: isVoided
        ? `${formatDay(date)} · ${t('domain.voided')}`
        : formatDay(date),
    };
    if (entry.kind === 'skip') {
      const voidButton =
        entryId && !isVoided && date === editableDate ? (
          <Button
            variant="link"
            label={t('visit.voidSkip')}
            onPress={() => setSkipToVoid({entryId, description})}
          />
        ) : null;
      return <ListRow key={index} {...rowProps} trailing={voidButton} />;
    }
    return (
      <ListRow
        key={index}
        {...rowProps}
        trailing={
          <AmountText paise={entry.amount} isStruckThrough={isVoided} />
        }
        hasChevron={Boolean(entryId)}
        onPress={
          entryId ? () => navigation.navigate('Receipt', {entryId}) : undefined
        }
      />
    );
  };

  return (
    <>
      <SectionHeader
        title={t('visit.recentEntries', {entryCount: RECENT_ENTRY_COUNT})}
      />
      <ListCard>
        {account.recentEntries.length === 0 && (
          <ListRow
            icon={Clock}
            title={t('visit.noEntries')}
            titleTone="secondary"
          />
        )}
        {account.recentEntries.map(renderEntry)}
        <ListRow
          icon={CalendarDays}
          tone="brand"
          title={t('collectionCard.title')}
          onPress={() =>
            navigation.navigate('LoanAccount', {loanAccountId: account.id})
          }
        />
      </ListCard>
      {skipToVoid && (
        <VoidRecordSheet
          recordId={skipToVoid.entryId}
          description={skipToVoid.description}
          recordType="skip"
          onClose={() => setSkipToVoid(null)}
        />
      )}
    </>
  );
});
