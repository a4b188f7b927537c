/** The root component's initial properties, from AppDelegate.swift and MainActivity.kt. */
export interface LaunchProps {
  /** iOS: the absolute path of the tiles in the app bundle. */
  tileDirectory?: string;
  /** Android: the build has a Google Maps key, without which react-native-maps crashes. */
  hasGoogleMapsKey?: boolean;
}
