import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { PreviewControls } from '../previewControls';
import { formatAppPath } from '../previewOptions';
import { HandOffLog } from './HandOffLog';
import {
  applyPanelState,
  getPreviewOptions,
  INITIAL_PANEL_STATE,
  LAUNCH_ONLY_KEYS,
  type PanelState,
} from './panelState';
import { StateControls } from './StateControls';
import { TestLogins } from './TestLogins';

const POLL_INTERVAL_MS = 500;
const PANEL_STATE_KEY = 'previewPanel';

function readPanelState(): PanelState {
  const storedState = JSON.parse(localStorage[PANEL_STATE_KEY] ?? '{}');
  return { ...INITIAL_PANEL_STATE, ...storedState };
}

/** The app runs in an iframe, which keeps its modals inside the phone frame. */
export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [state, setState] = useState(readPanelState);
  const [launch, setLaunch] = useState({ count: 0, state });
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    localStorage[PANEL_STATE_KEY] = JSON.stringify(state);
  }, [state]);

  // The stand-ins are mutable and emit no events, so the panel polls them.
  useEffect(() => {
    const timer = setInterval(() => {
      const preview = frameRef.current?.contentWindow?.preview;
      setControls(preview && { ...preview });
      if (preview) {
        const { location, notifications } = preview.standIns;
        notifications.deliverDue();
        setState(current => ({ ...current, permission: location.permission }));
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function relaunch(nextState: PanelState): void {
    setState(nextState);
    setControls(undefined);
    setLaunch({ count: launch.count + 1, state: nextState });
  }

  function changeState(changes: Partial<PanelState>): void {
    const nextState = { ...state, ...changes };
    if (!controls || LAUNCH_ONLY_KEYS.some(key => key in changes)) {
      relaunch(nextState);
    } else {
      setState(nextState);
      applyPanelState(controls, nextState);
    }
  }

  function reinstall(): void {
    localStorage.clear();
    sessionStorage.clear();
    relaunch({ ...state, permission: 'undetermined' });
  }

  return (
    <main>
      <iframe
        key={launch.count}
        ref={frameRef}
        title="Naqous"
        width={state.width}
        src={formatAppPath(getPreviewOptions(launch.state))}
      />
      <aside>
        <header>
          <h1>Naqous preview</h1>
          <p>Timetables and contacts here are sample data, not real ones.</p>
        </header>
        <StateControls state={state} onChange={changeState} />
        <div className="row">
          <button onClick={() => relaunch(state)}>Relaunch</button>
          <button onClick={reinstall}>Reinstall</button>
          <button onClick={controls?.standIns.backgroundRefresh.runTask}>
            Background refresh
          </button>
        </div>
        {controls && <HandOffLog standIns={controls.standIns} />}
        <TestLogins />
      </aside>
    </main>
  );
}
