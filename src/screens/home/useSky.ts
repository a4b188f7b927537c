import { getSky, type Sky } from '../../theme/sky';
import { useTheme } from '../../theme/theme';
import { useNow } from '../../time/nowStore';

export function useSky(): Sky {
  return getSky(useNow(), useTheme().isDark);
}
