import type { ImageRequireSource } from 'react-native';

interface MarkerImages {
  reference: ImageRequireSource;
  exact: { normal: ImageRequireSource; selected: ImageRequireSource };
  approximate: { normal: ImageRequireSource; selected: ImageRequireSource };
}

/** Drawn by `npm run generate:icons`. */
export const MARKER_IMAGES: Record<'light' | 'dark', MarkerImages> = {
  light: {
    reference: require('../../../assets/markers/light-reference.png'),
    exact: {
      normal: require('../../../assets/markers/light-exact.png'),
      selected: require('../../../assets/markers/light-exact-selected.png'),
    },
    approximate: {
      normal: require('../../../assets/markers/light-approximate.png'),
      selected: require('../../../assets/markers/light-approximate-selected.png'),
    },
  },
  dark: {
    reference: require('../../../assets/markers/dark-reference.png'),
    exact: {
      normal: require('../../../assets/markers/dark-exact.png'),
      selected: require('../../../assets/markers/dark-exact-selected.png'),
    },
    approximate: {
      normal: require('../../../assets/markers/dark-approximate.png'),
      selected: require('../../../assets/markers/dark-approximate-selected.png'),
    },
  },
};
