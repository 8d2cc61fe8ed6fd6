import Route from 'lucide-react-native/icons/route';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {readResponse} from '../../../api/readResponse';
import type {Schemas} from '../../../api/types';
import {selectHeldLineNames} from '../../../features/staff/selectors';
import {useOnlineCommand} from '../../../features/sync/useOnlineCommand';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useAppSelector} from '../../../store/hooks';
import {Banner, ConfirmDialog, ListCard, ListRow} from '../../ui';
import {InvitationSheet} from './InvitationSheet';

type Props = {member: Schemas['Staff']; onDeactivated: () => void};

export const StaffActions: FC<Props> = ({member, onDeactivated}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [overlay, setOverlay] = useState<'invitation' | 'deactivation' | null>(
    null,
  );
  const lineNames = useAppSelector(state =>
    selectHeldLineNames(state, member.id),
  );
  const deactivation = useOnlineCommand(api =>
    readResponse(
      api.PATCH('/staff/{id}', {
        params: {path: {id: member.id}},
        body: {active: false},
      }),
    ),
  );
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <ListCard>
        <ListRow
          icon={Send}
          tone="success"
          title={t('staff.tellTitle')}
          onPress={() => setOverlay('invitation')}
        />
        <ListRow
          icon={UserX}
          tone="danger"
          titleTone="danger"
          title={t('staff.deactivate')}
          onPress={() => setOverlay('deactivation')}
        />
      </ListCard>
      {overlay === 'invitation' && (
        <InvitationSheet member={member} onClose={closeOverlay} />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={overlay === 'deactivation'}
        icon={UserX}
        title={t('staff.deactivateTitle', {name: member.name})}
        message={t('staff.deactivateMessage')}
        confirmLabel={t('staff.deactivate')}
        isLoading={deactivation.isPending}
        error={deactivation.error && getErrorMessage(deactivation.error)}
        onConfirm={() =>
          deactivation.mutate(undefined, {onSuccess: onDeactivated})
        }
        onCancel={closeOverlay}>
        {lineNames.length > 0 && (
          <Banner
            tone="warning"
            icon={Route}
            title={t('staff.reassignLines', {count: lineNames.length})}
            message={lineNames.join(', ')}
          />
        )}
      </ConfirmDialog>
    </>
  );
};
