import { createStore, type StoreApi } from 'zustand';
import { interpolateCamera, type Camera } from './camera';

export interface CameraStore extends StoreApi<Camera> {
  /** Jumps if `durationMs` is 0. Interrupts a running animation. */
  moveTo(target: Camera, durationMs: number): void;
  stopAnimation(): void;
}

export function createCameraStore(initialCamera: Camera): CameraStore {
  const store = createStore<Camera>(() => initialCamera);
  let frameId: number | null = null;

  function stopAnimation(): void {
    if (frameId !== null) {
      cancelAnimationFrame(frameId);
      frameId = null;
    }
  }

  function moveTo(target: Camera, durationMs: number): void {
    stopAnimation();
    if (durationMs === 0) {
      store.setState(target);
      return;
    }
    const start = store.getState();
    let startTime: number | null = null;
    function renderFrame(time: number): void {
      startTime ??= time;
      const progress = Math.min(1, (time - startTime) / durationMs);
      const easedProgress = 1 - (1 - progress) ** 3;
      store.setState(interpolateCamera(start, target, easedProgress));
      frameId = progress < 1 ? requestAnimationFrame(renderFrame) : null;
    }
    frameId = requestAnimationFrame(renderFrame);
  }

  return { ...store, moveTo, stopAnimation };
}
