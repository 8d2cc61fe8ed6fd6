import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Component,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

type State = {hasError: boolean};

const CrashScreen: FC<{onRestart: () => void}> = ({onRestart}) => {
  const {t} = useTranslation();
  return (
    <Screen
      footer={
        <Button
          icon={RotateCcw}
          label={t('common.restart')}
          onPress={onRestart}
        />
      }>
      <EmptyState
        tone="warning"
        icon={TriangleAlert}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      />
    </Screen>
  );
};

/** Catches a render error. Restart mounts the children again with new component state. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
