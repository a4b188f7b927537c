import { configure } from '@testing-library/react-native';

// The first render of a screen loads its modules, which can exceed the 1 s default.
configure({ asyncUtilTimeout: 15_000 });
