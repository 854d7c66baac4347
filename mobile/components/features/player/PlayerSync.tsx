/** Mounted once while a user is signed in. */
export function PlayerSync() {
  return null;
}
