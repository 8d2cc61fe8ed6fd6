import {FormikProvider} from 'formik';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteRecordButton} from '../../components/Manager/edits/DeleteRecordButton';
import {RefusedEditBanner} from '../../components/Manager/edits/RefusedEditBanner';
import {SaveButton} from '../../components/common/SaveButton';
import {LineDefaultsFields} from '../../components/Manager/lines/LineDefaultsFields';
import {LineNameFields} from '../../components/Manager/lines/LineNameFields';
import {useLineForm} from '../../components/Manager/lines/useLineForm';
import {
  DiscardDialog,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
} from '../../components/ui';
import {selectLineCustomers} from '../../features/customers/selectors';
import {selectLinesById} from '../../features/records/lineSelectors';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

export const LineFormScreen: FC<AppScreenProps<'LineForm'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const lineId = route.params?.lineId ?? '';
  const line = useAppSelector(state => selectLinesById(state).get(lineId));
  const customerCount = useAppSelector(
    state => selectLineCustomers(state, lineId).length,
  );
  const form = useLineForm(line, closeScreen);
  const {allowLeaving, dialogProps} = useDiscardGuard(form.dirty);

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={line?.name ?? t('lines.form.newTitle')} />}
        footer={<SaveButton label={t('lines.form.save')} />}>
        <RefusedEditBanner recordIds={[lineId]} />
        {customerCount > 0 && (
          <ListCard>
            <ListRow
              icon={ListOrdered}
              tone="brand"
              title={t('lines.order.title')}
              subtitle={t('customers.count', {count: customerCount})}
              accessibilityLabel={t('lines.order.title')}
              onPress={() => navigation.navigate('RouteOrder', {lineId})}
            />
          </ListCard>
        )}
        <LineNameFields />
        <LineDefaultsFields />
        {line && (
          <DeleteRecordButton
            entityType="line"
            entityId={line.id}
            label={t('lines.delete.action')}
            title={t('lines.delete.title', {name: line.name})}
            message={t('lines.delete.message')}
            successMessage={t('lines.delete.done')}
            disabledReason={
              customerCount > 0 ? t('errors.line_not_empty') : null
            }
            onDeleted={closeScreen}
          />
        )}
        <DiscardDialog {...dialogProps} />
      </Screen>
    </FormikProvider>
  );
};
