export const appleSignIn = null;
