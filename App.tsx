import {useState, type FC} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary, ToastHost} from './src/components/ui';
import {createAuthController} from './src/features/auth/createAuthController';
import {AuthContext} from './src/features/auth/useAuth';
import {ServicesContext} from './src/hooks/useServices';
import {createI18n} from './src/locales/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Services} from './src/services/types';

type Props = {services: Services};

export const App: FC<Props> = ({services}) => {
  const [i18n] = useState(() => createI18n('ta'));
  const [auth] = useState(() => createAuthController(services));
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary>
              <AuthContext value={auth}>
                <RootNavigator />
              </AuthContext>
            </ErrorBoundary>
            <ToastHost />
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
};
