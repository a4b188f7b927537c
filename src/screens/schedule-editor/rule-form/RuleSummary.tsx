import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/ui';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { useNow } from '../../../time/nowStore';
import { describeRule, type DescribedRule } from '../ruleWording';

interface RuleSummaryProps {
  rule: DescribedRule;
  nextDate: string | null;
}

/** Reads the rule back with its next date, or warns that it has none. */
export function RuleSummary({ rule, nextDate }: RuleSummaryProps): ReactNode {
  const text = useScheduleText();
  const now = useNow();
  if (nextDate === null) {
    return (
      <Banner
        icon={TriangleAlert}
        title={text.t('scheduleEditor.neverOccursWarning')}
        message={describeRule(rule, text)}
      />
    );
  }
  return (
    <Banner
      tone="accent"
      icon={CalendarCheck}
      title={describeRule(rule, text)}
      message={text.t('scheduleEditor.nextDate', {
        date: text.formatDistantDate(nextDate, now),
      })}
    />
  );
}
