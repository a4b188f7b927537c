import { createGestureRecognizer } from '../../src/map/createGestureRecognizer';

const AT_REST = { x: 0, y: 0 };
const START = { x: 100, y: 100 };

function createFixture() {
  const listener = {
    onPan: jest.fn(),
    onPinch: jest.fn(),
    onFling: jest.fn(),
    onTap: jest.fn(),
    onDoubleTap: jest.fn(),
  };
  const recognizer = createGestureRecognizer(() => listener);
  function tap(): void {
    recognizer.start([START], true);
    recognizer.release(AT_REST);
  }
  return { listener, recognizer, tap };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a touch that moves slightly as a tap', () => {
  const { listener, recognizer } = createFixture();
  recognizer.start([START], true);
  recognizer.move([{ x: 103, y: 102 }]);
  recognizer.release(AT_REST);
  jest.runAllTimers();
  expect(listener.onTap).toHaveBeenCalledWith(START);
});

it('reports two quick taps only as a double tap', () => {
  const { listener, tap } = createFixture();
  tap();
  tap();
  jest.runAllTimers();
  expect(listener.onDoubleTap).toHaveBeenCalledTimes(1);
  expect(listener.onTap).not.toHaveBeenCalled();
});

it('pans by the whole distance of a drag', () => {
  const { listener, recognizer } = createFixture();
  recognizer.start([START], true);
  recognizer.move([{ x: 104, y: 100 }]);
  recognizer.move([{ x: 130, y: 100 }]);
  expect(listener.onPan.mock.calls).toEqual([[{ x: 30, y: 0 }]]);
});

it('ends a drag with a fling', () => {
  const { listener, recognizer } = createFixture();
  recognizer.start([START], true);
  recognizer.move([{ x: 130, y: 100 }]);
  recognizer.release({ x: 1, y: 0 });
  expect(listener.onFling).toHaveBeenCalledWith({ x: 1, y: 0 });
});

it('zooms one level when the fingers double their distance', () => {
  const { listener, recognizer } = createFixture();
  recognizer.start([START, { x: 200, y: 100 }], true);
  recognizer.move([
    { x: 50, y: 100 },
    { x: 250, y: 100 },
  ]);
  expect(listener.onPinch).toHaveBeenCalledWith(1, { x: 150, y: 100 });
});

it('does not pan when a second finger lands', () => {
  const { listener, recognizer } = createFixture();
  recognizer.start([START], true);
  recognizer.move([START, { x: 300, y: 300 }]);
  expect(listener.onPan).not.toHaveBeenCalled();
});
