import { normalizeText } from '@naqous/domain';
import { getLabel, type Labels, type SheetLanguage } from '../columns.js';
import type { IssueCode } from '../issues.js';

/** Returned, not thrown, because every row of a large file can have one. */
export class CellError {
  constructor(
    readonly code: IssueCode,
    readonly detail: string | null = null,
  ) {}
}

/** Converts between the text of a non-empty cell and a field's value. */
export interface Codec<Value> {
  parse(text: string, language: SheetLanguage): Value | CellError;
  format(value: Value, language: SheetLanguage): string;
}

/** Folds as `normalizeText` does, and drops the Arabic article. */
export function toLookupKey(text: string): string {
  return normalizeText(text).replace(/(^| )ال/g, '$1');
}

export function createLookup<Value>(
  entries: readonly (readonly [Value, readonly string[]])[],
): (text: string) => Value | undefined {
  const values = new Map(
    entries.flatMap(([value, labels]) =>
      labels.map(label => [toLookupKey(label), value] as const),
    ),
  );
  return text => values.get(toLookupKey(text));
}

export function createChoiceCodec<Value>(
  entries: readonly (readonly [Value, Labels])[],
): Codec<Value> {
  const findValue = createLookup(
    entries.map(([value, labels]) => [value, [String(value), ...labels]]),
  );
  const listChoices = (language: SheetLanguage) =>
    entries.map(([, labels]) => getLabel(labels, language)).join(' / ');
  return {
    parse: (text, language) =>
      findValue(text) ?? new CellError('invalid_choice', listChoices(language)),
    format(value, language) {
      const entry = entries.find(([candidate]) => candidate === value);
      return entry ? getLabel(entry[1], language) : String(value);
    },
  };
}
