import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorState,
  Logo,
  Screen,
  Skeleton,
  SkeletonList,
  TabHeader,
} from '../../components/ui';
import {useAuth} from '../../features/auth/useAuth';
import {useWorkspace} from '../../features/workspace/useWorkspace';
import {useAppSelector} from '../../store/hooks';
import {radii} from '../../theme';

/** Shown between a sign-in and its first pull. */
export const FirstSyncScreen: FC = () => {
  const {t} = useTranslation();
  const {signOut} = useAuth();
  const {requestSync} = useWorkspace();
  const {runError, isRunning} = useAppSelector(state => state.sync);

  return (
    <Screen
      header={
        <TabHeader
          leading={<Logo size={36} />}
          title={t('common.appName')}
          subtitle={runError ? null : t('auth.loadingRecords')}>
          {!runError && <Skeleton height={200} radius={radii.hero} />}
        </TabHeader>
      }
      footer={
        runError && (
          <Button
            variant="outline"
            label={t('auth.changeNumber')}
            onPress={() => signOut()}
          />
        )
      }>
      {runError ? (
        <ErrorState
          icon={runError === 'network_error' ? WifiOff : undefined}
          message={t(`errors.${runError}`)}
          isRetrying={isRunning}
          onRetry={requestSync}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
};
