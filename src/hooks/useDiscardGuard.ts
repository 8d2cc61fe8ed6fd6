import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

export type DiscardGuard = {
  /** Spread onto `DiscardDialog`. */
  dialogProps: {
    isVisible: boolean;
    onConfirm: () => void;
    onCancel: () => void;
  };
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
};

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export const useDiscardGuard = (hasUnsavedChanges: boolean): DiscardGuard => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  // A ref, because a submit handler navigates before the next render.
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);

  const discardChanges = () => {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return {
    allowLeaving,
    dialogProps: {
      isVisible: blockedAction !== null,
      onConfirm: discardChanges,
      onCancel: () => setBlockedAction(null),
    },
  };
};
