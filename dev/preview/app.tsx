import { createRoot } from 'react-dom/client';
import { AppRoot } from '../../src/AppRoot';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createSimulator } from '../simulator/createSimulator';
import { openScreen } from '../simulator/openScreen';
import { browserFilePicker, loadPlaces, seedStorage } from './browserServices';
import { DirectionRoot } from './DirectionRoot';
import './previewControls';
import { parsePreviewOptions } from './previewOptions';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(window.location.hash);
  const simulator = createSimulator(
    {
      ...options,
      storageItems: seedStorage(localStorage, options.storageItems),
      keychainItems: seedStorage(sessionStorage, options.keychainItems),
    },
    {
      apiUrl:
        options.server === 'real' ? `${window.location.origin}/api` : undefined,
      places: await loadPlaces(),
    },
  );
  const services = { ...simulator.services, filePicker: browserFilePicker };
  const initialMetrics = {
    frame: { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  };

  window.preview = { ...simulator, openScreen, isReady: navigationRef.isReady };
  const { screen } = options;
  if (screen) {
    navigationRef.addListener('ready', () => openScreen(screen));
  }
  createRoot(document.getElementById('root')!).render(
    <DirectionRoot>
      <AppRoot
        services={services}
        initialMetrics={initialMetrics}
        fontScale={options.fontScale}
      />
    </DirectionRoot>,
  );
}

startPreview();
