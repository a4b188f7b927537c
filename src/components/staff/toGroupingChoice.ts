import type { GroupingOption } from '../../staff/useGroupings';
import type { Choice } from '../ui';

/** Several denominations have a diocese in the same city, so a choice names both. */
export function toGroupingChoice(option: GroupingOption): Choice<string> {
  return {
    value: option.grouping.id,
    label: option.name,
    description: option.denominationName,
  };
}
