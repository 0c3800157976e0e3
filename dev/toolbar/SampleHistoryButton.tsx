import { useState } from 'react';
import { useStore } from 'zustand';

import { devStore } from '../devStore';

/** Loading ends with a page reload, so it is disabled during a session. */
export function SampleHistoryButton({ onLoad }: { onLoad(): Promise<void> }) {
  const hasSession = useStore(devStore, (state) => state.notification !== null);
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  function loadHistory() {
    setIsLoading(true);
    onLoad().catch((error: unknown) => {
      setErrorMessage(String(error));
      setIsLoading(false);
    });
  }

  return (
    <>
      <button
        data-testid="dev-load-sample-history"
        disabled={isLoading || hasSession}
        onClick={loadHistory}
      >
        {isLoading ? 'Recording sample clips…' : 'Load sample history'}
      </button>
      {errorMessage && <span role="alert">{errorMessage}</span>}
    </>
  );
}
