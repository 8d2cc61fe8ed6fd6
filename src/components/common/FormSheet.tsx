import {useFormikContext} from 'formik';
import {type ComponentProps, type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button} from '../ui';

type Props = Omit<ComponentProps<typeof BottomSheet>, 'isVisible'>;

/** A sheet for the enclosing Formik form. It asks before closing while the form has changes. */
export const FormSheet: FC<Props> = ({onClose, ...sheetProps}) => {
  const {t} = useTranslation();
  const {dirty} = useFormikContext();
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
      onClose={dirty ? () => setIsDiscarding(true) : onClose}
    />
  );
};
