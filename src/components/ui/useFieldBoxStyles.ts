import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';

/** The outline that text, search and select fields share. */
export const useFieldBoxStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: SIZE.border,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 ${SIZE.border}px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger },
  invalidFocused: { boxShadow: `0 0 0 ${SIZE.border}px ${colors.danger}` },
  leading: { paddingStart: SPACING.md },
}));
