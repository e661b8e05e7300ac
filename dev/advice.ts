/** A failure whose message tells the developer what to do, so it needs no stack trace. */
export class Advice extends Error {}
