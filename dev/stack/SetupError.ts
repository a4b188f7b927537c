/** A failure that the developer can fix; it is printed without a stack trace. */
export class SetupError extends Error {}
