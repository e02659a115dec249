/** A render error takes down one screen, and leaves a way on. */
import { NavigationContext, useNavigation } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  use,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/confirm';
import { MessageScreen } from '@/components/ui/message-screen';
import { useDevice } from '@/context/DeviceContext';
import { useWords } from '@/hooks/use-words';
import { queryClient } from '@/lib/api/cache';
import { signOut } from '@/lib/auth/lifecycle';
import { dismissBanner } from '@/lib/banner';

export function CrashGuard({ children }: { children: ReactNode }): ReactNode {
  const [wasRetried, setWasRetried] = useState(false);
  return (
    <ErrorBoundary
      onReset={() => setWasRetried(true)}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen again={wasRetried} retry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A screen that opens under another, like a resumed draft's earlier steps, is drawn after it. */
function GuardedScreen({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return useDeferredValue(true, navigation.isFocused()) && <CrashGuard>{children}</CrashGuard>;
}

/** For a navigator's `screenLayout`. */
export const guardScreen = ({ children }: { children: ReactNode }): ReactElement => (
  <GuardedScreen>{children}</GuardedScreen>
);

function CrashScreen({ again, retry }: { again: boolean; retry: () => void }): ReactNode {
  const { t } = useWords();
  const device = useDevice();
  const navigation = use(NavigationContext);

  // The reply or alert that could not be drawn must not be waiting at the next try.
  useEffect(() => {
    queryClient.removeQueries({ type: 'inactive' });
    dismissBanner();
  }, []);

  /** Signing out also erases what is saved on the phone, a guest's too. */
  function startAfresh(): void {
    void signOut(device);
    retry();
  }

  return (
    <Confirm danger words={t('crash.reset', { returnObjects: true })} action={startAfresh}>
      {(ask) => (
        <MessageScreen
          drawing="pipes"
          title={t('crash.title')}
          hint={t(again ? 'crash.again' : 'crash.hint')}
          action={again ? { label: t('crash.reset.yes'), onPress: ask } : undefined}
        >
          <Button label={t('common.retry')} onPress={retry} />
          {navigation?.canGoBack() && (
            <Button kind="secondary" label={t('common.back')} onPress={() => navigation.goBack()} />
          )}
        </MessageScreen>
      )}
    </Confirm>
  );
}
