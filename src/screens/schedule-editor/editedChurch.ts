import type { Denomination, StaffChurch } from '../../api/types';

/** What every screen of the Schedule Editor works on. */
export interface EditedChurch {
  church: StaffChurch;
  denomination: Denomination;
  /** "Saint George, Sarba" */
  churchLabel: string;
}

/** One date of a rule, which an exception can cancel or move. */
export interface RuleDate {
  ruleId: string;
  date: string;
}
