import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DialogHost, ErrorState, OverlayProvider, Screen, ThemeProvider, ToastHost } from '../components/common';
import ErrorBoundary from '../components/crash/ErrorBoundary';
import DemoFrame from '../components/demo/DemoFrame';
import ShareHost from '../components/share/ShareHost';
import SentAnnouncer from '../components/sync/SentAnnouncer';
import useTheme from '../hooks/useTheme';
import { selectAccount } from '../store/sessionSlice';
import { startSession } from '../store/startSession';
import AppNavigator from './AppNavigator';
import linking from './linking';

const DOCUMENT_TITLE = { formatter: () => 'Blog Publishing Editor' };

// After a crash the app starts from the timeline, not from the screen that crashed.
const FROM_THE_TOP = { routes: [{ name: 'Tabs' }] };

function Navigation({ initialState }) {
  const { colors, dark } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.surface } };
  }, [colors, dark]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE} initialState={initialState}>
      <OverlayProvider>
        <DemoFrame>
          <AppNavigator />
        </DemoFrame>
        <ShareHost />
        <DialogHost />
      </OverlayProvider>
      <ToastHost />
      <SentAnnouncer />
    </NavigationContainer>
  );
}

export default function AppRoot() {
  const dispatch = useDispatch();
  const phase = useSelector((state) => state.session.phase);
  const failure = useSelector((state) => state.session.failure);
  const accent = useSelector((state) => selectAccount(state)?.accent);
  const [tries, setTries] = useState(0);
  const [hasCrashed, setHasCrashed] = useState(false);

  useEffect(() => {
    const started = dispatch(startSession());
    return () => void started.then((stop) => stop());
  }, [dispatch, tries]);

  return (
    <ThemeProvider accent={accent ?? undefined}>
      <ErrorBoundary onCarryOn={() => setHasCrashed(true)}>
        {phase === 'ready' && <Navigation initialState={hasCrashed ? FROM_THE_TOP : undefined} />}
        {phase === 'failed' && (
          <Screen>
            <ErrorState title="The app cannot start" message={failure} onRetry={() => setTries(tries + 1)} />
          </Screen>
        )}
      </ErrorBoundary>
    </ThemeProvider>
  );
}
