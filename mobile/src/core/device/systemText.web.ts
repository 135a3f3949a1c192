import { useSyncExternalStore } from 'react';

const browserScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
let scale = browserScale();

/** No event reports a new font setting, but a box one rem wide changes its size. */
function watch(changed: () => void) {
  const ruler = document.body.appendChild(document.createElement('div'));
  ruler.style.cssText = 'position: fixed; top: 0; width: 1rem; height: 0';
  const observer = new ResizeObserver(() => {
    scale = browserScale();
    changed();
  });
  observer.observe(ruler);
  return () => {
    observer.disconnect();
    ruler.remove();
  };
}

export const useSystemText = () => ({
  scale: useSyncExternalStore(watch, () => scale),
  bold: false,
});
