import { useStore } from 'zustand';

import type { WakeState } from '../../src/ports/device';
import { devStore, getCameraSource, type SceneSelection } from '../devStore';
import { ControlGroup, OptionButtons, ToggleButton } from './controls';
import { NotificationCard } from './NotificationCard';
import { SampleHistoryButton } from './SampleHistoryButton';
import { SystemScreens } from './SystemScreens';

export interface ToolbarActions {
  pressNotificationPause(): void;
  saveClip(filePath: string): Promise<void>;
  loadSampleHistory(): Promise<void>;
}

/** The width from which styles.css puts the toolbar beside the app. */
const IS_INITIALLY_EXPANDED = matchMedia('(min-width: 800px)').matches;

const SCENE_LABELS: Record<SceneSelection, string> = {
  automatic: 'Automatic',
  reading: 'Reading',
  eyes_closed: 'Eyes closed',
  turned_away: 'Turned away',
  absent: 'Absent',
  too_far: 'Too far',
  too_dark: 'Too dark',
  camera_lost: 'Camera lost',
};

function describeWakeState(wakeState: WakeState) {
  const heldLocks = [
    wakeState.keepScreenOn && 'screen',
    wakeState.keepScreenOnOverOtherApps && 'screen over other apps',
    wakeState.keepCpuAwake && 'CPU',
  ];
  return heldLocks.filter(Boolean).join(', ') || 'none';
}

export function DevToolbar({ actions }: { actions: ToolbarActions }) {
  const state = useStore(devStore);
  const cameraSource = getCameraSource(state);
  const sceneSelection = cameraSource === 'script' ? state.sceneSelection : null;

  return (
    <aside className="dev-toolbar" data-testid="dev-toolbar" aria-label="Dev toolbar" lang="en">
      <details open={IS_INITIALLY_EXPANDED}>
        <summary data-testid="dev-toolbar-toggle">
          <b>Dev toolbar</b> · {cameraSource} · ringer: {state.ringerMode}
          {state.isTonePlaying && ' · tone'}
        </summary>
        <ControlGroup title="Camera source">
          <OptionButtons
            testIdPrefix="dev-source"
            labels={{ webcam: 'Webcam', script: 'Script' }}
            selectedValue={cameraSource}
            onSelect={(selectedCameraSource) => devStore.setState({ selectedCameraSource })}
          />
        </ControlGroup>
        <ControlGroup title="Scripted scene">
          <OptionButtons
            testIdPrefix="dev-scene"
            labels={SCENE_LABELS}
            selectedValue={sceneSelection}
            onSelect={(selection) =>
              devStore.setState({ sceneSelection: selection, selectedCameraSource: 'script' })
            }
          />
        </ControlGroup>
        <ControlGroup title="Stored data">
          <ToggleButton testId="dev-low-storage" label="Low storage" stateKey="isStorageLow" />
          <ToggleButton
            testId="dev-failing-saves"
            label="Failing saves"
            stateKey="areSavesFailing"
          />
          <SampleHistoryButton onLoad={actions.loadSampleHistory} />
        </ControlGroup>
        <ControlGroup title="Ringer">
          <OptionButtons
            testIdPrefix="dev-ringer"
            labels={{ sound: 'Sound', vibrate: 'Vibrate', silent: 'Silent' }}
            selectedValue={state.ringerMode}
            onSelect={(ringerMode) => devStore.setState({ ringerMode })}
          />
        </ControlGroup>
        <ControlGroup title="Phone">
          <ToggleButton
            testId="dev-policy-access"
            label="Policy access"
            stateKey="hasPolicyAccess"
          />
          <ToggleButton
            testId="dev-do-not-disturb"
            label="Do Not Disturb"
            stateKey="isDoNotDisturbOn"
          />
          <ToggleButton testId="dev-tone-support" label="Tone support" stateKey="isToneSupported" />
        </ControlGroup>
        <ControlGroup title="Verification">
          <OptionButtons
            testIdPrefix="dev-verification"
            labels={{ verified: 'Passes', failed: 'Fails', no_lock: 'No lock' }}
            selectedValue={state.verificationResult}
            onSelect={(verificationResult) => devStore.setState({ verificationResult })}
          />
        </ControlGroup>
        <ControlGroup title="Notification">
          <NotificationCard onPause={actions.pressNotificationPause} />
        </ControlGroup>
        <dl>
          <dt>Camera</dt>
          <dd data-testid="dev-camera-state">{state.isCameraOpen ? 'open' : 'released'}</dd>
          <dt>Tone</dt>
          <dd data-testid="dev-tone-state">{state.isTonePlaying ? 'playing' : 'stopped'}</dd>
          <dt>Wake locks</dt>
          <dd data-testid="dev-wake-state">{describeWakeState(state.wakeState)}</dd>
        </dl>
      </details>
      <SystemScreens saveClip={actions.saveClip} />
    </aside>
  );
}
