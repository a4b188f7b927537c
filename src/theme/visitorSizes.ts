export const VISITOR_SIZE = {
  /** `overlap`: how far the drawing rises behind the hero's last line of text. */
  ridge: { height: 76, overlap: 22 },
  prayerCard: { minWidth: 156, maxWidth: 232 },
  largeTextPrayerCardWidth: 272,
  /** Breaks the first screen's headline into two even lines. */
  promptHeadlineWidth: 280,
  detailMap: 168,
} as const;
