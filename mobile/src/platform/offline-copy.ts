/** On a phone the app is installed, so there is nothing to do. */
export const keepOfflineCopy = (): void => undefined;
