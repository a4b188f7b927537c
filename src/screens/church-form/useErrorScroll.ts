import { useRef, type RefCallback, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { STAFF_SIZES } from '../../theme/staffSizes';
import type { ChurchValues } from './churchValues';

/** In the order of the form. */
const SECTION_FIELDS = [
  ['names', ['nameEn', 'nameAr']],
  ['affiliation', ['groupingId']],
  ['coordinates', ['lat', 'lon']],
  ['address', ['town', 'townAr', 'addressText']],
  ['contacts', ['phone', 'whatsapp', 'email', 'website']],
] as const satisfies [string, (keyof ChurchValues)[]][];

type Section = (typeof SECTION_FIELDS)[number][0];

interface ErrorScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all sections. */
  contentRef: RefObject<View | null>;
  registerSection(section: Section): RefCallback<View>;
  /** Scrolls to the first section with a field among the keys of `errors`. */
  scrollToError(errors: object): void;
}

/** Focusing a field alone can leave the error under it hidden by the save bar. */
export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const sectionViews = useRef(new Map<Section, View | null>());

  return {
    scrollRef,
    contentRef,
    registerSection: section => view => {
      sectionViews.current.set(section, view);
    },
    scrollToError(errors) {
      const [section] =
        SECTION_FIELDS.find(([, names]) =>
          names.some(name => name in errors),
        ) ?? [];
      if (section && contentRef.current) {
        sectionViews.current
          .get(section)
          ?.measureLayout(contentRef.current, (_x, y) =>
            scrollRef.current?.scrollTo({
              y: Math.max(0, y - STAFF_SIZES.errorScrollMargin),
              animated: false,
            }),
          );
      }
    },
  };
}
