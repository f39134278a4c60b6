import { useCallback, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from './components/ui/AppFrame';
import { OnlineContext, PhotoTokenContext } from './components/ui/contexts';
import { Lock } from './components/ui/icons';
import { StateView } from './components/ui/StateView';
import { Navigator } from './pages/Navigator';
import { setupProblem } from './utils/device/server';
import { ReportFailureContext } from './utils/forms/useAction';
import { reportFailure } from './utils/session/http';
import { startApp } from './utils/start';
import { selectAccessToken } from './utils/state/account';
import { useAppSelector } from './utils/state/hooks';
import { selectIsOnline } from './utils/state/network';
import { createStore } from './utils/store';
// It reads a shared link's invitation before the navigator rewrites the address.
import './utils/device/invitation';

/** @param {{store: import('./utils/store').Store}} props */
function Running({ store }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => startApp(store, () => setIsReady(true)), [store]);
  const report = useCallback(
    (/** @type {string} */ what, /** @type {unknown} */ error) =>
      store.dispatch(reportFailure(what, error)),
    [store],
  );

  return (
    <OnlineContext value={useAppSelector(selectIsOnline)}>
      <PhotoTokenContext value={useAppSelector(selectAccessToken)}>
        <ReportFailureContext value={report}>{isReady && <Navigator />}</ReportFailureContext>
      </PhotoTokenContext>
    </OnlineContext>
  );
}

export function App() {
  const [store] = useState(createStore);
  return (
    <AppFrame>
      <Provider store={store}>
        {setupProblem ? (
          <StateView icon={Lock} title="The app cannot start" body={setupProblem} />
        ) : (
          <Running store={store} />
        )}
      </Provider>
    </AppFrame>
  );
}
