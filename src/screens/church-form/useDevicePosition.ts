import { isInLebanonBounds, type Coordinates } from '@naqous/domain';
import { useState } from 'react';
import { useServices } from '../../platform/services';

type Failure = 'denied' | 'unavailable' | 'abroad';

interface DevicePosition {
  isLocating: boolean;
  failure: Failure | null;
  locate(): Promise<void>;
}

/** Reads a fresh position, without changing the reference point of Home. */
export function useDevicePosition(
  onLocated: (position: Coordinates) => void,
): DevicePosition {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function locate(): Promise<void> {
    setFailure(null);
    setIsLocating(true);
    const result = await location.requestPosition();
    setIsLocating(false);
    if (result.status !== 'located') {
      setFailure(
        ['denied', 'blocked'].includes(result.status)
          ? 'denied'
          : 'unavailable',
      );
    } else if (isInLebanonBounds(result.position)) {
      onLocated(result.position);
    } else {
      setFailure('abroad');
    }
  }

  return { isLocating, failure, locate };
}
