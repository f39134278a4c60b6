import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { firstPhotoShown } from '../components/member/Photo';
import { Header } from '../components/navigation/Header';
import { useOnline } from '../components/ui/contexts';
import { Screen } from '../components/ui/Screen';
import { Pending } from '../components/ui/StateView';

/** @typedef {typeof import('./laterPages')} Pages */

// Discover may have no photo to show.
const LONGEST_WAIT_MS = 3_000;
const AFTER_PHOTO_MS = 300;
const FAILURE = /** @type {const} */ ({
  status: 'offline',
  message: 'This part of the app has not downloaded yet. Check your connection.',
});

/** @param {number} ms */
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const LaterContext = createContext(
  /** @type {{pages?: Pages, hasFailed?: boolean, load: () => void}} */ ({ load() {} }),
);

/** The later pages, once they have arrived. */
export const useLaterPages = () => useContext(LaterContext).pages;

/**
 * Fetches the later pages once the first card has had the connection to itself.
 * @param {{awaitsCard: boolean, children: import('react').ReactNode}} props
 */
export function LaterPages({ awaitsCard, children }) {
  const isOnline = useOnline();
  const [state, setState] = useState(/** @type {{pages?: Pages, hasFailed?: boolean}} */ ({}));
  const load = useCallback(() => {
    setState(({ pages }) => ({ pages }));
    import('./laterPages').then(
      (pages) => setState({ pages }),
      () => setState({ hasFailed: true }),
    );
  }, []);

  const isLoaded = Boolean(state.pages);
  useEffect(() => {
    if (isLoaded) return undefined;
    const timer = setTimeout(load, awaitsCard ? LONGEST_WAIT_MS : 0);
    firstPhotoShown.then(() => pause(AFTER_PHOTO_MS)).then(load);
    return () => clearTimeout(timer);
  }, [awaitsCard, isLoaded, isOnline, load]);

  return (
    <LaterContext value={useMemo(() => ({ ...state, load }), [state, load])}>
      {children}
    </LaterContext>
  );
}

/** @param {{navigation: any}} props */
function Arriving({ navigation }) {
  const { hasFailed, load } = useContext(LaterContext);
  useEffect(load, [load]);
  const { type, index } = navigation.getState();
  const isPushed = type === 'stack' && index > 0;
  return (
    <Screen header={isPushed && <Header title={<></>} onBack={() => navigation.goBack()} />}>
      <Pending failure={hasFailed ? FAILURE : undefined} retry={load} />
    </Screen>
  );
}

/**
 * The screen for whichever later page has its route's name.
 * @param {{route: {name: string}, navigation: any}} props
 */
export function LaterPage(props) {
  /** @type {import('react').ComponentType<any>} */
  const Page = useLaterPages()?.[/** @type {keyof Pages} */ (props.route.name)] ?? Arriving;
  return <Page {...props} />;
}
