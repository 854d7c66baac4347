import { create } from 'zustand';

const SHOWN_MS = 4000;
const useToast = create<{ text: string | null }>(() => ({ text: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function toast(text: string): void {
  clearTimeout(timer);
  useToast.setState({ text });
  timer = setTimeout(() => useToast.setState({ text: null }), SHOWN_MS);
}

export function Toast() {
  const { text } = useToast();
  return (
    <div role="status" className="pointer-events-none fixed inset-x-0 top-4 z-20 flex justify-center px-5">
      {text && <p className="rounded-full bg-text px-5 py-3 font-semibold text-page shadow-lg">{text}</p>}
    </div>
  );
}
