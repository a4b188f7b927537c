import { StyleSheet } from 'react-native';
import { createStyles } from '../../../src/theme/createStyles';

export const usePickerStyles = createStyles(({ colors, direction }) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  dialog: {
    width: 288,
    padding: 16,
    gap: 8,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  // Numeric dates and times read left to right in both languages.
  fields: {
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
    justifyContent: 'center',
  },
  fieldGroup: {
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
    alignItems: 'center',
  },
  separator: { width: 16 },
  stepButton: { height: 44, alignItems: 'center', justifyContent: 'center' },
  input: {
    width: 64,
    height: 60,
    borderRadius: 12,
    textAlign: 'center',
    fontFamily: 'IBMPlexSansArabic-Medium',
    fontSize: 28,
    color: colors.accent,
    backgroundColor: colors.accentBackground,
  },
  yearInput: { width: 92 },
}));
