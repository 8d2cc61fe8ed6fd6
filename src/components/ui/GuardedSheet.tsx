import {type ComponentProps, type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';

type Props = Omit<ComponentProps<typeof BottomSheet>, 'isVisible'> & {
  hasChanges: boolean;
};

/** A sheet that asks before closing while it has changes. */
export const GuardedSheet: FC<Props> = ({
  hasChanges,
  onClose,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const keepEditing = (): void => setIsDiscarding(false);

  // The question reuses the sheet's Modal, because iOS may not dismiss two nested Modals at once.
  return isDiscarding ? (
    <BottomSheet
      isVisible
      title={t('common.discardTitle')}
      subtitle={t('common.discardMessage')}
      onClose={keepEditing}>
      <Button variant="danger" label={t('common.discard')} onPress={onClose} />
      <Button label={t('common.keepEditing')} onPress={keepEditing} />
    </BottomSheet>
  ) : (
    <BottomSheet
      {...sheetProps}
      isVisible
      onClose={hasChanges ? () => setIsDiscarding(true) : onClose}
    />
  );
};
