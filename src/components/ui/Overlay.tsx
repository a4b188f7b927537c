import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Modal } from 'react-native';
import { useTheme } from '../../theme/theme';
import { OverlayLayer, type Layer } from './OverlayLayer';

/** By id, from the lowest to the highest. */
type Layers = ReadonlyMap<string, Layer>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(
  null,
);

function ModalHost({ baseLayer }: { baseLayer: Layer }): ReactNode {
  const { isMotionReduced } = useTheme();
  const [nestedLayers, setNestedLayers] = useState<Layers>(new Map());
  const layers = [['base', baseLayer] as const, ...nestedLayers];
  const [topId, topLayer] = layers[layers.length - 1];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={topLayer.onClose}
    >
      <SetLayersContext value={setNestedLayers}>
        {layers.map(([id, layer]) => (
          <OverlayLayer key={id} isCovered={id !== topId} {...layer} />
        ))}
      </SetLayersContext>
    </Modal>
  );
}

/** Renders `layer` in the enclosing `ModalHost`. */
function NestedLayer({ layer }: { layer: Layer }): ReactNode {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useLayoutEffect(() => {
    setLayers?.(layers => new Map(layers).set(id, layer));
  }, [id, layer, setLayers]);
  useLayoutEffect(
    () => () =>
      setLayers?.(
        layers => new Map([...layers].filter(([layerId]) => layerId !== id)),
      ),
    [id, setLayers],
  );
  return null;
}

/**
 * Shows a sheet or dialog over the screen. An overlay inside another shares
 * its native modal, because iOS cannot dismiss two modals at once. Its content
 * therefore sees no React context provided inside the outer overlay.
 */
export function Overlay({
  isVisible,
  ...layer
}: Layer & { isVisible: boolean }): ReactNode {
  const isNested = useContext(SetLayersContext) !== null;
  if (!isVisible) {
    return null;
  }
  return isNested ? (
    <NestedLayer layer={layer} />
  ) : (
    <ModalHost baseLayer={layer} />
  );
}
