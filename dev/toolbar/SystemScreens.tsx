import { useStore } from 'zustand';

import { devStore } from '../devStore';

/** The screens that a phone would open over the app. They show while the toolbar is collapsed. */
export function SystemScreens({ saveClip }: { saveClip(filePath: string): Promise<void> }) {
  const { sharedFilePath, isPolicyScreenOpen } = useStore(devStore);

  function closePolicyScreen(hasPolicyAccess: boolean) {
    devStore.setState({ hasPolicyAccess, isPolicyScreenOpen: false });
  }

  return (
    <>
      {sharedFilePath !== null && (
        <div className="dev-card" data-testid="dev-share-sheet" title={sharedFilePath}>
          <span>Share sheet: 1 video</span>
          <button data-testid="dev-share-save" onClick={() => saveClip(sharedFilePath)}>
            Save file
          </button>
          <button
            data-testid="dev-share-close"
            onClick={() => devStore.setState({ sharedFilePath: null })}
          >
            Close
          </button>
        </div>
      )}
      {isPolicyScreenOpen && (
        <div className="dev-card" data-testid="dev-policy-screen">
          <span>System screen: policy access</span>
          <button data-testid="dev-policy-allow" onClick={() => closePolicyScreen(true)}>
            Allow
          </button>
          <button data-testid="dev-policy-refuse" onClick={() => closePolicyScreen(false)}>
            Refuse
          </button>
        </div>
      )}
    </>
  );
}
