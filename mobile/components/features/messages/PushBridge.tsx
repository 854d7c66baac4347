/** Mounted once while a user is signed in. */
export function PushBridge() {
  return null;
}
