import type {FC} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {colors} from '../../theme';

type Props = {size?: number};

export const Logo: FC<Props> = ({size = 84}) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
    <Rect width={96} height={96} rx={24} fill={colors.brand} />
    <Path
      d="M26 22a4 4 0 0 1 4-4h36a4 4 0 0 1 4 4v57l-7.3-5-7.4 5-7.3-5-7.3 5-7.4-5-7.3 5z"
      fill={colors.surface}
    />
    <Path
      d="M38 31h20M38 40h20M42 31c14 0 14 18 0 18h-3l15 14"
      fill="none"
      stroke={colors.text}
      strokeWidth={4.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
