import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { StoresProvider } from '../../context/StoresContext';
import { UnsupportedFormatError } from '../../store/persistence/database';
import { loadStores, type Stores } from '../../store/stores';
import { LoadingState, Screen } from '../common';
import { FailureScreen } from './FailureScreen';

type LoadState = { status: 'loading' } | { status: 'loaded'; stores: Stores } | { status: 'failed'; error: unknown };

const READ_FAILURE = {
  title: 'Couldn’t open your library',
  message: 'Nothing has been changed or deleted. Try again, or restart your phone if this keeps happening.',
};

const NEWER_FORMAT_FAILURE = {
  title: 'Please update Quillstep',
  message: 'Your stories were saved by a newer Quillstep. They’re safe, and will open once you update the app.',
};

export interface StoresLoaderProps {
  children: ReactNode;
}

/** Renders its children only once everything on the device has loaded. */
export function StoresLoader({ children }: StoresLoaderProps): ReactElement {
  const { keyValueStorage } = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  const startLoading = useCallback(() => {
    setState({ status: 'loading' });
    loadStores(keyValueStorage).then(
      stores => setState({ status: 'loaded', stores }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [keyValueStorage]);

  useEffect(startLoading, [startLoading]);

  switch (state.status) {
    case 'loaded':
      return <StoresProvider value={state.stores}>{children}</StoresProvider>;
    case 'failed': {
      const failure = state.error instanceof UnsupportedFormatError ? NEWER_FORMAT_FAILURE : READ_FAILURE;
      return <FailureScreen {...failure} onRetry={startLoading} />;
    }
    case 'loading':
      return (
        <Screen>
          <LoadingState message="Opening your library…" />
        </Screen>
      );
  }
}
