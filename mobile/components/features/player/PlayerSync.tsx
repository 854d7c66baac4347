import { useEffect } from 'react';
import { keepSittings } from '@/src/stores/player-keeper';
import { useUser } from '@/src/stores/session';

/** Mounted once while a user is signed in. */
export function PlayerSync() {
  const userId = useUser().id;
  useEffect(() => keepSittings(), [userId]);
  return null;
}
