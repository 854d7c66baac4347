/** Calls `onKey` with each key pressed on a computer's keyboard; it returns whether it used the key. */
export const useKeys: (onKey: (key: string) => boolean) => void = () => undefined;
