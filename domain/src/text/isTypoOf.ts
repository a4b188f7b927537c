const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

/** An edit is an insertion, a deletion, a substitution or a transposition. */
function isWithinEdits(
  first: string,
  second: string,
  editCount: number,
): boolean {
  if (editCount === 0 || first === second) {
    return first === second;
  }
  if (Math.abs(first.length - second.length) > editCount) {
    return false;
  }
  let start = 0;
  while (first[start] === second[start]) {
    start++;
  }
  const matchesAfter = (firstSkip: number, secondSkip: number): boolean =>
    isWithinEdits(
      first.slice(start + firstSkip),
      second.slice(start + secondSkip),
      editCount - 1,
    );
  const isTransposed =
    first[start] === second[start + 1] && first[start + 1] === second[start];
  return (
    matchesAfter(1, 1) ||
    matchesAfter(1, 0) ||
    matchesAfter(0, 1) ||
    (isTransposed && matchesAfter(2, 2))
  );
}

/** Allows more edits in a longer word, and none in a short one. */
export function isTypoOf(typedWord: string, word: string): boolean {
  const length = Math.max(typedWord.length, word.length);
  return (
    length >= MIN_LENGTH_FOR_ONE_EDIT &&
    isWithinEdits(typedWord, word, length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1)
  );
}
