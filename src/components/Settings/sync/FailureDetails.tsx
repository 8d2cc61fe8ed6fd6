import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectIsDiscardable} from '../../../features/outbox/selectIsDiscardable';
import {
  discardItem,
  discardPhoto,
  retryItem,
} from '../../../features/outbox/thunks';
import type {UnsentRow} from '../../../features/outbox/unsentRows';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import type {AppThunk} from '../../../store/createStore';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {spacing} from '../../../theme';
import {Button, Column, ConfirmDialog, Row, showToast, Text} from '../../ui';

type Props = {row: UnsentRow; title: string};

function getConsequence(
  {item, isPhoto, status}: UnsentRow,
  isDiscardable: boolean,
): 'photo' | 'change' | 'needed' | 'submission' | 'record' {
  if (isPhoto) {
    return 'photo';
  }
  if (status === 'not_saved') {
    return isDiscardable ? 'change' : 'needed';
  }
  return item.entityType === 'submission' ? 'submission' : 'record';
}

/** The cause of a failure, its consequence and the remedies. A money record offers no Discard. */
export const FailureDetails: FC<Props> = ({row, title}) => {
  const {item, isPhoto} = row;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const errorCode = (isPhoto ? item.photo : item)?.lastError ?? 'unexpected';
  const discardable = isPhoto ? 'photo' : 'change';
  const isDiscardable = useAppSelector(
    state => isPhoto || selectIsDiscardable(state, item),
  );

  const runThunk = async (thunk: AppThunk<unknown>): Promise<void> => {
    setIsDiscarding(false);
    try {
      await dispatch(thunk);
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  };

  return (
    <Column gap="xs" style={styles.details}>
      <Text tone="danger" weight="medium">
        {t([`errors.${errorCode}`, 'errors.unexpected'])}
      </Text>
      <Text variant="caption" tone="secondary">
        {t(`sync.consequence.${getConsequence(row, isDiscardable)}`)}
      </Text>
      <Row isWrapping justify="space-between" style={styles.actions}>
        <Button
          variant="link"
          icon={RefreshCw}
          label={t('common.retry')}
          onPress={() => runThunk(retryItem(item.sequence))}
        />
        {isDiscardable && (
          <Button
            variant="link"
            icon={Trash}
            label={t('sync.discard')}
            onPress={() => setIsDiscarding(true)}
          />
        )}
      </Row>
      <ConfirmDialog
        isVisible={isDiscarding}
        isDestructive
        icon={Trash}
        title={t(`sync.discardTitle.${discardable}`)}
        message={t('sync.discardMessage', {title})}
        confirmLabel={t('sync.discard')}
        onConfirm={() =>
          runThunk(isPhoto ? discardPhoto(item.sequence) : discardItem(item))
        }
        onCancel={() => setIsDiscarding(false)}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  details: {paddingTop: spacing.md},
  actions: {rowGap: 0},
});
