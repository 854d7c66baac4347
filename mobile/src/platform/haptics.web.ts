import type { haptics as onPhones } from './haptics';

const still = () => undefined;

export const haptics: typeof onPhones = { tap: still, success: still, warning: still, error: still };
