import { getDevelopmentApiUrl } from '../../src/native/apiUrl';

it.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:3000',
  ],
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:3000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:3000'],
  ['file:///Naqous.app/main.jsbundle', 'http://localhost:3000'],
])(
  'derives the development API from the bundle URL %s',
  (bundleUrl, expectedUrl) => {
    expect(getDevelopmentApiUrl(bundleUrl)).toBe(expectedUrl);
  },
);
