import FileX from 'lucide-react-native/icons/file-x';
import type {FC} from 'react';
import {EmptyState, Screen, StackHeader} from '../ui';

type Props = {screenTitle: string; title: string; message: string};

/** Replaces a screen whose record a sync has removed from the phone. */
export const MissingRecord: FC<Props> = ({screenTitle, ...stateProps}) => (
  <Screen header={<StackHeader title={screenTitle} />}>
    <EmptyState {...stateProps} icon={FileX} />
  </Screen>
);
