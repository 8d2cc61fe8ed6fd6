import type {FC} from 'react';
import {Screen} from '../../components/ui';

export const DashboardScreen: FC = () => <Screen />;
