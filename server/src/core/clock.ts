/** The server's time, in epoch milliseconds. Rules and SQL get it as a value. */
export type Clock = () => number;

export const systemClock: Clock = () => Date.now();
