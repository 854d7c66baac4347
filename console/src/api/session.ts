import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Session {
  /** Null once the server has refused it. The address stays, and with it whatever is on screen. */
  token: string | null;
  email: string | null;
}

export const SIGNED_OUT: Session = { token: null, email: null };

export const useSession = create<Session>()(persist(() => SIGNED_OUT, { name: 'mba-prep-admin' }));
