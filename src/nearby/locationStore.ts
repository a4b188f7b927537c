import type { Coordinates } from '@naqous/domain';
import { create } from 'zustand';

const LOCATION_PROBLEMS = [
  'abroad',
  'denied',
  'blocked',
  'timeout',
  'unavailable',
] as const;
type LocationProblem = (typeof LOCATION_PROBLEMS)[number];

export type LocationStatus =
  | 'unknown'
  /** The explanation that precedes the system dialog has not been answered. */
  | 'unprompted'
  | 'locating'
  | 'located'
  | LocationProblem;

interface LocationState {
  status: LocationStatus;
  /** Always inside Lebanon's bounding box. */
  position: Coordinates | null;
}

export const useLocationStore = create<LocationState>(() => ({
  status: 'unknown',
  position: null,
}));

export function getLocationProblem(
  status: LocationStatus,
): LocationProblem | null {
  return LOCATION_PROBLEMS.find(problem => problem === status) ?? null;
}
