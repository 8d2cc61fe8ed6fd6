import type {FC, ReactNode} from 'react';
import {HeaderPanel} from './HeaderPanel';
import {HeaderTitleRow, type HeaderTitleProps} from './HeaderTitleRow';

type Props = HeaderTitleProps & {
  /** A logo or an avatar. The title beside it is smaller. */
  leading?: ReactNode;
  /** A hero card, a search field or filters. */
  children?: ReactNode;
};

export const TabHeader: FC<Props> = ({children, ...titleProps}) => (
  <HeaderPanel>
    <HeaderTitleRow
      {...titleProps}
      titleVariant={titleProps.leading ? 'label' : 'title'}
    />
    {children}
  </HeaderPanel>
);
