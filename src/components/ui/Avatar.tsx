import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones, type Tone} from '../../theme';
import {getInitials} from '../../utils/getInitials';
import {Text} from './Text';

type Props = {name: string; tone?: Tone; size?: number};

const AVATAR_TONES: Tone[] = ['brand', 'info', 'success', 'warning'];

/** Gives a name the same tone on every screen. */
function getNameTone(name: string): Tone {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'brand';
}

export const Avatar: FC<Props> = ({
  name,
  tone = getNameTone(name),
  size = 40,
}) => {
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: tones[tone].tint,
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <Text
        variant={size >= 56 ? 'title' : 'label'}
        weight="semiBold"
        tone={tone}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
