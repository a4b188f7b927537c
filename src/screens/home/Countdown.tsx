import type { ReactNode } from 'react';
import { Text } from '../../components/ui';
import { formatShortDuration } from '../../nearby/travelText';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useSky } from './useSky';

/** Inline text for the hero. Hours with minutes get smaller units, to fit one line. */
export function Countdown({ minutes }: { minutes: number }): ReactNode {
  const { t, language, formatDuration } = useScheduleText();
  // A nested line height would replace the headline's on a phone.
  const unitStyle = { color: useSky().text, lineHeight: undefined };
  if (minutes < 60 || minutes % 60 === 0) {
    return formatDuration(minutes);
  }
  // Arabic spells "one hour" and "two hours" without a digit, so it is set in words.
  if (language === 'ar') {
    return (
      <Text variant="title" style={unitStyle}>
        {formatDuration(minutes)}
      </Text>
    );
  }
  return formatShortDuration(minutes, t)
    .split(/(\d+)/)
    .map((part, index) =>
      /\d/.test(part) ? (
        part
      ) : (
        <Text key={index} variant="title" style={unitStyle}>
          {part}
        </Text>
      ),
    );
}
