import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlaggedEntryCard} from '../../components/Manager/flags/FlaggedEntryCard';
import {PagedCardList} from '../../components/Manager/review/PagedCardList';
import {
  EmptyState,
  Screen,
  SegmentedControl,
  StackHeader,
} from '../../components/ui';
import {
  type CheckStatus,
  useFlaggedEntries,
} from '../../features/review/queries';

const STATUSES: CheckStatus[] = ['unchecked', 'checked'];

export const FlaggedEntriesScreen: FC = () => {
  const {t} = useTranslation();
  const [status, setStatus] = useState<CheckStatus>('unchecked');
  const query = useFlaggedEntries(status);

  const header = (
    <StackHeader title={t('flags.title')}>
      <SegmentedControl
        label={t('flags.title')}
        options={STATUSES.map(value => ({
          value,
          label: t(`flags.list.${value}.label`),
        }))}
        value={status}
        onChange={setStatus}
      />
    </StackHeader>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <PagedCardList
        key={status}
        query={query}
        renderItem={({item}) => <FlaggedEntryCard entry={item} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title={t(`flags.list.${status}.emptyTitle`)}
            message={t(`flags.list.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};
