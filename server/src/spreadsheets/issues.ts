import { DURATION_MIN_RANGE, MAX_SPREADSHEET_SIZE_MB } from '@naqous/domain';

/** The CLI's text for each code, where `{detail}` is the issue's `detail`. The app translates the codes. */
export const ISSUE_MESSAGES = {
  file_too_large: `The file exceeds ${MAX_SPREADSHEET_SIZE_MB} MB or has too many cells; split it.`,
  not_utf8: 'The file is not UTF-8; save it as "CSV UTF-8" or .xlsx.',
  unreadable_workbook:
    'The workbook is damaged, password-protected or not .xlsx; save it as .xlsx.',
  formula_error:
    'Cell {detail} has a formula error; correct it or type the value.',
  unbalanced_quotes: 'A quotation mark is unbalanced; close or remove it.',
  header_missing:
    "No header row names a church column; copy the template's first row.",
  multiple_sheets:
    'Several sheets list churches ({detail}); merge them into one.',
  duplicate_column: 'Column {detail} has the same meaning; remove one of them.',
  cell_without_header:
    'The column has no header; add one, or quote a value that contains the delimiter.',
  required: 'A value is required.',
  invalid: 'The value is not valid for this column.',
  too_long: 'The text is too long.',
  name_required: 'An English or Arabic name is required.',
  outside_lebanon:
    'Location must be in Lebanon; check the value and the order of latitude and longitude.',
  position_required:
    'Expected latitude and longitude, or a town that matches one gazetteer entry.',
  invalid_number: 'Expected one number, such as 33.85.',
  invalid_phone: 'Expected one Lebanese number with its area or mobile code.',
  invalid_email: 'Expected one e-mail address.',
  invalid_website: 'Expected an http or https address.',
  invalid_choice: 'Expected one of: {detail}.',
  invalid_weekdays:
    'Expected day names, such as "Sun" or "Mon-Fri"; "first" belongs in Week of month.',
  invalid_weeks: 'Expected 1st to 5th, or last.',
  invalid_day_of_month: 'Expected a whole number from 1 to 31.',
  invalid_time: 'Expected one time per row, such as "6:30 pm" or "18:30".',
  ambiguous_time: 'This can be morning or evening; add am or pm.',
  invalid_duration: `Expected ${DURATION_MIN_RANGE.min} to ${DURATION_MIN_RANGE.max} minutes.`,
  invalid_date: 'Expected a date, such as "2027-02-01" or "1 Feb 2027".',
  ambiguous_date:
    "Day and month can be in either order; write the month's name.",
  invalid_yearly_day:
    'Expected a day of the year, such as "1 Oct", "Good Friday" or "Easter -7".',
  end_before_start: 'The end is before the start.',
  unknown_grouping: 'No grouping has this name and denomination.',
  ambiguous_grouping:
    'Several groupings have this name; set Denomination to one of: {detail}.',
  grouping_forbidden: 'No permission for this grouping.',
  unknown_id:
    'No such record exists here; export again, or clear the ID to create one.',
  duplicate_id: 'Row {detail} has the same ID; clear the ID of a copied row.',
  duplicate_time:
    'Row {detail} has the same service, days and time; remove one of them.',
  conflicting_value:
    'Row {detail} gives this church another value; make them equal.',
  ambiguous_church:
    'Several churches match this row; use the row of an export, which has the ID.',
  position_mismatch:
    'A church of this name and town is {detail} m away; use its exported row, or a distinct name or town.',
  stale_record:
    'The record changed after this export; export again and repeat the edit.',
  orphaned_exceptions:
    'The edit orphans the exceptions on {detail}; make it in the Schedule Editor.',
  ignored_column: 'The header is unknown, so the column is ignored.',
  assumed_morning: 'Read as morning; add pm if it is evening.',
  approximate_position: "The town's position is used, marked approximate.",
  possible_duplicate: 'This new church resembles {detail}.',
} as const;

export type IssueCode = keyof typeof ISSUE_MESSAGES;

export interface Issue {
  code: IssueCode;
  /** The row number that a spreadsheet program shows; `null` for the whole file. */
  row: number | null;
  /** The header as the file has it. */
  column: string | null;
  columnLetter: string | null;
  value: string | null;
  detail: string | null;
}

/** A fault that prevents reading the file's rows. */
export class FileError extends Error {
  readonly issue: Issue;

  constructor(
    code: IssueCode,
    { row = null, detail = null }: Partial<Issue> = {},
  ) {
    super(ISSUE_MESSAGES[code]);
    this.issue = {
      code,
      row,
      column: null,
      columnLetter: null,
      value: null,
      detail,
    };
  }
}
