import type {FC} from 'react';
import {Screen} from '../../components/ui';

export const AssignScreen: FC = () => <Screen />;
