import { useEffect, useEffectEvent } from 'react';

export function useKeys(onKey: (key: string) => boolean) {
  const listen = useEffectEvent((event: KeyboardEvent) => {
    const isBrowsers = event.ctrlKey || event.metaKey || event.altKey;
    if (isBrowsers || document.querySelector('[aria-modal="true"]')) return;
    if (onKey(event.key)) event.preventDefault();
  });
  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent) => listen(event);
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, []);
}
