import Sunrise from 'lucide-react-native/icons/sunrise';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import {Button} from '../ui';
import {OpenDaySheet} from './OpenDaySheet';

export const OpenDayButton: FC = () => {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        icon={Sunrise}
        label={t('today.openDay')}
        disabledReason={useReadOnlyReason()}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <OpenDaySheet onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
};
