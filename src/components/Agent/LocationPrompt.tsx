import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocationPrompt} from '../../features/permissions/useLocationPrompt';
import {ConfirmDialog} from '../ui';

/** Mount it where entries are about to be recorded, so that a save never waits for a permission. */
export const LocationPrompt: FC = () => {
  const {t} = useTranslation();
  const {prompt, acceptPrompt, declinePrompt} = useLocationPrompt();
  const stage = prompt?.isRepeat ? 'repeat' : 'first';
  return (
    <ConfirmDialog
      isVisible={prompt !== null}
      icon={prompt?.isRepeat ? MapPinOff : MapPin}
      title={t(`permissions.location.${stage}.title`)}
      message={t(`permissions.location.${stage}.message`)}
      confirmLabel={t(
        prompt?.isBlocked ? 'photo.openSettings' : 'common.continue',
      )}
      cancelLabel={t(`permissions.location.${stage}.decline`)}
      onConfirm={acceptPrompt}
      onCancel={declinePrompt}
    />
  );
};
