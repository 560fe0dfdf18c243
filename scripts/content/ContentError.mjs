/** A reason to stop the build that is shown as a message, without a stack trace. */
export class ContentError extends Error {}
