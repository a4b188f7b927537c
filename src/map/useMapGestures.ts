import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  PanResponder,
  type GestureResponderEvent,
  type GestureResponderHandlers,
} from 'react-native';
import {
  createGestureRecognizer,
  TOUCH_SLOP,
  type GestureListener,
} from './createGestureRecognizer';
import type { Point } from './projection';

interface MapGestureListener extends GestureListener {
  onTouch(): void;
}

/**
 * Returns the responder props of the map's surface. Its children must either
 * handle their own presses or set `pointerEvents` to `none`, because a tap's
 * location is relative to the view that it hits.
 */
export function useMapGestures(
  listener: MapGestureListener,
): GestureResponderHandlers {
  const listenerRef = useRef(listener);
  useLayoutEffect(() => {
    listenerRef.current = listener;
  });

  const [recognizer] = useState(() =>
    createGestureRecognizer(() => listenerRef.current),
  );
  useEffect(() => recognizer.cancelPendingTap, [recognizer]);

  const [panResponder] = useState(() => {
    let surfaceOrigin: Point = { x: 0, y: 0 };
    let isTakenFromPin = false;
    const getTouches = ({ nativeEvent }: GestureResponderEvent): Point[] =>
      Array.from(nativeEvent.touches, ({ pageX, pageY }) => ({
        x: pageX - surfaceOrigin.x,
        y: pageY - surfaceOrigin.y,
      }));

    return PanResponder.create({
      onStartShouldSetPanResponder: () => {
        isTakenFromPin = false;
        return true;
      },
      onMoveShouldSetPanResponder: (_, { dx, dy, numberActiveTouches }) => {
        isTakenFromPin = true;
        return numberActiveTouches > 1 || Math.hypot(dx, dy) > TOUCH_SLOP;
      },
      onPanResponderGrant: event => {
        const { pageX, pageY, locationX, locationY } = event.nativeEvent;
        if (isTakenFromPin) {
          event.currentTarget.measure((_x, _y, _width, _height, x, y) => {
            surfaceOrigin = { x, y };
          });
        } else {
          surfaceOrigin = { x: pageX - locationX, y: pageY - locationY };
        }
        listenerRef.current.onTouch();
        recognizer.start(getTouches(event), !isTakenFromPin);
      },
      // Fires when a second finger lands, which sets the start of the pinch.
      onPanResponderStart: event => recognizer.move(getTouches(event)),
      onPanResponderMove: event => recognizer.move(getTouches(event)),
      onPanResponderRelease: (_, { vx, vy }) =>
        recognizer.release({ x: vx, y: vy }),
      // Keeps an enclosing ScrollView from taking over a drag.
      onPanResponderTerminationRequest: () => false,
    });
  });

  return panResponder.panHandlers;
}
