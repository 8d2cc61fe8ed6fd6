import {useFocusEffect} from '@react-navigation/native';
import {type FC, type ReactNode, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {Column} from '../ui';

const GUARD_DURATION_MS = 500;

type Props = {
  isEnabled?: boolean;
  resetKey?: string;
  isFlexible?: boolean;
  children: ReactNode;
};

/**
 * Covers its children briefly when the screen gains focus and when `resetKey` changes, so that the
 * second tap of a double tap cannot press a control that the first tap moved under the finger.
 */
export const DoubleTapGuard: FC<Props> = ({
  isEnabled = true,
  resetKey = '',
  isFlexible,
  children,
}) => {
  const {clock} = useServices();
  const [releasedKey, setReleasedKey] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      const cancelTimer = clock.startTimer(
        () => setReleasedKey(resetKey),
        GUARD_DURATION_MS,
      );
      return () => {
        cancelTimer();
        setReleasedKey(null);
      };
    }, [clock, resetKey]),
  );

  return (
    <Column isFlexible={isFlexible}>
      {children}
      {isEnabled && releasedKey !== resetKey && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
};
