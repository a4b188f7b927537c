import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SCROLL_EVENT_INTERVAL_MS, SPACING } from '../../theme/tokens';

/** Leaves room for a field's label above it and its hint under it. */
const VISIBLE_MARGIN = SPACING.xxl;

type ScrollIntoView = (view: View | null) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/** The returned function does nothing outside a `FormScrollView`. */
export function useScrollIntoView(): ScrollIntoView {
  return useContext(ScrollIntoViewContext);
}

interface FormScrollViewProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view whose fields can scroll themselves into view. */
export function FormScrollView({
  scrollRef: givenRef,
  children,
  ...scrollViewProps
}: FormScrollViewProps): ReactNode {
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = givenRef ?? defaultRef;
  const offset = useRef(0);

  const scrollIntoView = useCallback<ScrollIntoView>(
    view => {
      const viewport = scrollRef.current?.getNativeScrollRef();
      viewport?.measureInWindow((_x, viewportTop, _width, viewportHeight) =>
        view?.measureInWindow((_viewX, top, _viewWidth, height) => {
          const spaceAbove = top - viewportTop - VISIBLE_MARGIN;
          const overflowBelow =
            top + height + VISIBLE_MARGIN - (viewportTop + viewportHeight);
          const distance = Math.min(spaceAbove, Math.max(0, overflowBelow));
          scrollRef.current?.scrollTo({
            y: Math.max(0, offset.current + distance),
            animated: false,
          });
        }),
      );
    },
    [scrollRef],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      {...scrollViewProps}
    >
      <ScrollIntoViewContext value={scrollIntoView}>
        {children}
      </ScrollIntoViewContext>
    </ScrollView>
  );
}
