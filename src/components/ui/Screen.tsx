import type { ReactNode, RefObject } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, SIZE, SPACING } from '../../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { Header, type HeaderProps } from './Header';

interface ScreenProps
  extends HeaderProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays visible under the header, such as a search field. */
  toolbar?: ReactNode;
  /** Stays visible above the keyboard: the screen's primary action. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself and uses `LIST_CONTENT_STYLE`. */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export const LIST_CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: GUTTER,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.xl,
} as const;

/** A page that stays clear of the system bars and the keyboard. */
export function Screen({
  toolbar,
  footer,
  isScrollable = true,
  scrollRef,
  refreshControl,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: headerProps.isTabRoot ? 0 : insets.bottom,
  };
  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
  return (
    <View style={[styles.page, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Header {...headerProps} />
        {toolbar && <View style={styles.bar}>{toolbar}</View>}
        {isScrollable ? (
          <FormScrollView
            scrollRef={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.bar}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZE.contentMaxWidth },
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.xl },
}));
