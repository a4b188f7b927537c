import { useState } from 'react';
import { hasErrorCode } from '../api/ApiError';

/**
 * Returns the version that a form sends: the one it opened with, so that a
 * background refetch cannot hide a conflict. Each conflict that `writeError`
 * reports advances it to `latestVersion` once, so that the next save succeeds.
 */
export function useBaseVersion<Version extends number | undefined>(
  latestVersion: Version,
  writeError: unknown,
): Version {
  const [baseVersion, setBaseVersion] = useState(latestVersion);
  const [handledError, setHandledError] = useState<unknown>(null);
  if (
    hasErrorCode(writeError, 'version_conflict') &&
    writeError !== handledError &&
    baseVersion !== latestVersion
  ) {
    setBaseVersion(latestVersion);
    setHandledError(writeError);
  }
  return baseVersion;
}
