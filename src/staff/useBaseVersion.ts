import { useState } from 'react';
import { hasErrorCode } from '../api/ApiError';

/**
 * Returns the version that a form sends: the one it opened with, so that a
 * background refetch cannot hide a conflict. Once `writeError` has reported the
 * conflict it is `latestVersion`, so saving again keeps the form's input.
 */
export function useBaseVersion<Version extends number | undefined>(
  latestVersion: Version,
  writeError: unknown,
): Version {
  const [baseVersion, setBaseVersion] = useState(latestVersion);
  if (
    hasErrorCode(writeError, 'version_conflict') &&
    baseVersion !== latestVersion
  ) {
    setBaseVersion(latestVersion);
  }
  return baseVersion;
}
