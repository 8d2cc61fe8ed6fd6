import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectBusiness} from '../../../features/records/cacheSelectors';
import {useServices} from '../../../hooks/useServices';
import {useAppSelector} from '../../../store/hooks';
import {formatPhone} from '../../../utils/phone';
import {Banner, BottomSheet, Button, showToast, SplitRow} from '../../ui';

type Props = {member: Schemas['Staff']; onClose: () => void};

/** The server sends no invitation, so the owner sends this text, in the member's language. */
export const InvitationSheet: FC<Props> = ({member, onClose}) => {
  const {t} = useTranslation();
  const {share} = useServices();
  const business = useAppSelector(selectBusiness);
  const {name, phone, role, lang: lng} = member;
  if (!phone) {
    return null;
  }
  const message = t('staff.invitation', {
    lng,
    name,
    businessName: business.name,
    role: t(`domain.role.${role}`, {lng}),
    phone: formatPhone(phone),
  });
  const reportFailure = () => showToast(t('staff.shareFailed'), 'danger');

  const footer = (
    <>
      <Button
        icon={MessageCircle}
        label={t('receipt.sendByWhatsApp')}
        onPress={() =>
          share.composeWhatsApp(phone, message).then(onClose, reportFailure)
        }
      />
      <SplitRow>
        <Button
          variant="outline"
          icon={MessageSquareText}
          label={t('receipt.sms')}
          onPress={() =>
            share.composeSms(phone, message).then(onClose, reportFailure)
          }
        />
        <Button
          variant="outline"
          icon={Share2}
          label={t('common.share')}
          onPress={() => share.shareText(message).then(onClose, reportFailure)}
        />
      </SplitRow>
    </>
  );
  return (
    <BottomSheet
      isVisible
      title={t('staff.tellTitle')}
      subtitle={t('staff.tellMessage', {name})}
      footer={footer}
      onClose={onClose}>
      <Banner tone="success" icon={MessageCircle} message={message} />
    </BottomSheet>
  );
};
