import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'brand' | 'wrong' | 'neutral';
}

export const useToast = create<Toast | null>(() => null);

const show = (tone: Toast['tone']) => (message: string) => useToast.setState({ message, tone }, true);

/** Drops a short notice from the top of the screen. Callable from anywhere, hooks or not. */
export const toast = {
  success: show('brand'),
  error: show('wrong'),
  info: show('neutral'),
  dismiss: () => useToast.setState(null, true),
};
