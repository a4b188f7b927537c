import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, useJoinDetails } from '../../components/ui';
import { GUTTER, RADIUS, SPACING } from '../../theme/tokens';
import { VISITOR_SIZE } from '../../theme/visitorSizes';
import { SkyScene } from './SkyScene';
import { useSky } from './useSky';

export interface HeroLink {
  title: string;
  /** Lines, each made of parts. */
  details: (string | false | null)[][];
  onPress(): void;
}

interface HeroProps {
  /** The row above the message. Without it, the sky fills the free space. */
  topBar?: ReactNode;
  label: string;
  headline: ReactNode;
  /** Sets a countdown or a time in the display size. */
  isFigure?: boolean;
  /** Follows the headline on its line. */
  aside?: string;
  /** Shown on the ground under the ridge. */
  link?: HeroLink;
}

function GroundLink({ title, details, onPress }: HeroLink): ReactNode {
  const sky = useSky();
  const joinDetails = useJoinDetails();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <View style={styles.linkTexts}>
        <Text weight="semibold" style={{ color: sky.groundText }}>
          {title}
        </Text>
        {details.map(joinDetails).map(detail => (
          <Text
            key={detail}
            variant="caption"
            style={{ color: sky.groundTextSecondary }}
          >
            {detail}
          </Text>
        ))}
      </View>
      <Icon glyph={ChevronRight} tint={sky.groundText} isDirectional />
    </Touchable>
  );
}

export function Hero({
  topBar,
  label,
  headline,
  isFigure = false,
  aside,
  link,
}: HeroProps): ReactNode {
  const sky = useSky();
  const textStyle = { color: sky.text };
  return (
    <View
      testID="hero"
      style={[
        styles.hero,
        !topBar && styles.filling,
        { backgroundColor: sky.ground },
      ]}
    >
      <View style={[styles.sky, isFigure && styles.skyBehindFigure]}>
        <SkyScene sky={sky} />
        {topBar}
        <View accessible role="heading">
          <Text weight="medium" style={textStyle}>
            {label}
          </Text>
          <View style={[styles.headline, !topBar && styles.narrow]}>
            <Text
              variant={isFigure ? 'display' : 'title'}
              style={[styles.headlineText, textStyle]}
            >
              {headline}
            </Text>
            {aside ? (
              <Text
                variant="subheading"
                weight="medium"
                style={[styles.headlineText, textStyle]}
              >
                {aside}
              </Text>
            ) : null}
          </View>
        </View>
      </View>
      <View style={styles.ground}>{link && <GroundLink {...link} />}</View>
    </View>
  );
}

const { ridge } = VISITOR_SIZE;

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
  filling: { flexGrow: 1 },
  sky: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: ridge.height - SPACING.md,
  },
  skyBehindFigure: { paddingBottom: ridge.height - ridge.overlap },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  narrow: { maxWidth: VISITOR_SIZE.promptHeadlineWidth },
  headlineText: { flexShrink: 1 },
  ground: { minHeight: RADIUS.card },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  linkTexts: { flex: 1 },
});
