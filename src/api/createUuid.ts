/**
 * Returns a version 4 UUID, which makes a create request idempotent.
 * Ids are not secrets, and Hermes has no `crypto`, so `Math.random` is used.
 */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, position => {
    const digit = Math.floor(Math.random() * 16);
    return (position === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
