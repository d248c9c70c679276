/** A problem with the developer's machine or arguments, reported as one line with no stack trace. */
export class StartupError extends Error {}
