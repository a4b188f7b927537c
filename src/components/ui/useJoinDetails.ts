import { joinDetails } from '../../i18n/localizedText';
import { useTheme } from '../../theme/theme';

const stackDetails: typeof joinDetails = parts =>
  parts.filter(Boolean).join('\n');

/** Returns `joinDetails`, or with large text a function that puts each part on its own line. */
export function useJoinDetails(): typeof joinDetails {
  return useTheme().isLargeText ? stackDetails : joinDetails;
}
