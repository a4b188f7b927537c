import type { Point } from './projection';

/** Positions are in points from the map's top-left corner. */
export interface GestureListener {
  onPan(offset: Point): void;
  onPinch(zoomChange: number, pivot: Point): void;
  /** `velocity` is in points per millisecond. */
  onFling(velocity: Point): void;
  onTap(position: Point): void;
  onDoubleTap(position: Point): void;
}

export interface GestureRecognizer {
  /** `isTapPossible` is false for a drag that began on a pin. */
  start(touches: Point[], isTapPossible: boolean): void;
  move(touches: Point[]): void;
  release(velocity: Point): void;
  cancelPendingTap(): void;
}

/** A touch that moves further than this many points is a drag. */
export const TOUCH_SLOP = 8;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_TIMEOUT_MS = 250;

function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function getCentroid([first, second = first]: Point[]): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function createGestureRecognizer(
  getListener: () => GestureListener,
): GestureRecognizer {
  let previousTouches: Point[] = [];
  let gesture: 'tap' | 'pan' | 'pinch' = 'tap';
  let pendingTap: {
    position: Point;
    timerId: ReturnType<typeof setTimeout>;
  } | null = null;

  function cancelPendingTap(): void {
    if (pendingTap) {
      clearTimeout(pendingTap.timerId);
      pendingTap = null;
    }
  }

  function start(touches: Point[], isTapPossible: boolean): void {
    previousTouches = touches;
    gesture = isTapPossible && touches.length === 1 ? 'tap' : 'pan';
  }

  function move(touches: Point[]): void {
    // The centroid jumps when a finger lands or lifts, which is no movement.
    if (touches.length !== previousTouches.length) {
      previousTouches = touches;
      gesture = 'pinch';
      return;
    }
    const from = getCentroid(previousTouches);
    const to = getCentroid(touches);
    if (gesture === 'tap') {
      if (getDistance(from, to) <= TOUCH_SLOP) {
        return;
      }
      gesture = 'pan';
    }
    getListener().onPan({ x: to.x - from.x, y: to.y - from.y });
    if (touches.length > 1) {
      const getSpan = ([first, second]: Point[]) =>
        Math.max(1, getDistance(first, second));
      gesture = 'pinch';
      getListener().onPinch(
        Math.log2(getSpan(touches) / getSpan(previousTouches)),
        to,
      );
    }
    previousTouches = touches;
  }

  function handleTap(position: Point): void {
    const isDoubleTap =
      pendingTap !== null &&
      getDistance(pendingTap.position, position) <= DOUBLE_TAP_SLOP;
    cancelPendingTap();
    if (isDoubleTap) {
      getListener().onDoubleTap(position);
      return;
    }
    const timerId = setTimeout(() => {
      pendingTap = null;
      getListener().onTap(position);
    }, DOUBLE_TAP_TIMEOUT_MS);
    pendingTap = { position, timerId };
  }

  function release(velocity: Point): void {
    if (gesture === 'tap') {
      handleTap(previousTouches[0]);
    } else if (gesture === 'pan') {
      getListener().onFling(velocity);
    }
  }

  return { start, move, release, cancelPendingTap };
}
