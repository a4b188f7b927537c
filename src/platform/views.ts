import type { Coordinates } from '@naqous/domain';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapPin extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** The position is the town's, so the pin is drawn as an outline. */
  isApproximate: boolean;
}

export interface MapViewProps {
  pins: MapPin[];
  /** The camera fits these positions, and moves again only when their values change. */
  focus: Coordinates[];
  /** Heights of the controls that cover the map; the camera and attribution avoid them. */
  insets?: { top: number; bottom: number };
  /** Drawn as a dot: the user's position or chosen area. */
  referencePoint?: Coordinates | null;
  selectedPinId?: string | null;
  /** False disables panning and zooming. Defaults to true. */
  isInteractive?: boolean;
  onPinPress?(pinId: string): void;
  onMapPress?(position: Coordinates): void;
  style?: StyleProp<ViewStyle>;
}

/** Values are wall-clock text, so the phone's time zone cannot shift them. */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
