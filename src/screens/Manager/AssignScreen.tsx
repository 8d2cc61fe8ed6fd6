import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Route from 'lucide-react-native/icons/route';
import {type FC, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBanners} from '../../components/common/StatusBanners';
import {AssignBanners} from '../../components/Manager/assign/AssignBanners';
import {AssignHeader} from '../../components/Manager/assign/AssignHeader';
import {AssignmentList} from '../../components/Manager/assign/AssignmentList';
import {PastAssignments} from '../../components/Manager/assign/PastAssignments';
import {PublishBar} from '../../components/Manager/assign/PublishBar';
import {Button, EmptyState, Screen, TabHeader} from '../../components/ui';
import {usePlanEditor} from '../../features/assignments/usePlanEditor';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import type {ManagerTabProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

export const AssignScreen: FC<ManagerTabProps<'Assign'>> = ({navigation}) => {
  const {t} = useTranslation();
  const readOnlyReason = useReadOnlyReason();
  const today = useAppSelector(selectBusinessDate);
  const [date, setDate] = useState(today);
  const editor = usePlanEditor(date);
  const {unpublishedCount} = editor;
  const isPast = date < today;

  // The tab stays mounted overnight, and a morning starts on the new date.
  useEffect(() => setDate(today), [today]);

  useEffect(() => {
    navigation.setOptions({tabBarBadge: unpublishedCount || undefined});
  }, [navigation, unpublishedCount]);

  if (editor.plan.length === 0) {
    return (
      <Screen header={<TabHeader title={t('tabs.assign')} />}>
        <StatusBanners />
        <EmptyState
          icon={Route}
          title={t('assign.emptyTitle')}
          message={t('assign.emptyMessage')}>
          <Button
            icon={CirclePlus}
            label={t('lines.add')}
            disabledReason={readOnlyReason}
            onPress={() => navigation.navigate('LineForm')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={isPast}
      header={<AssignHeader editor={editor} onDateChange={setDate} />}
      footer={
        !isPast &&
        editor.changedPlans.length > 0 && <PublishBar editor={editor} />
      }>
      {isPast ? (
        <PastAssignments date={date} />
      ) : (
        <AssignmentList
          key={date}
          editor={editor}
          banners={<AssignBanners editor={editor} onShowDate={setDate} />}
        />
      )}
    </Screen>
  );
};
