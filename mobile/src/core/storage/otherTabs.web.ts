export function watchOtherTabs(changed: (key: string) => void) {
  addEventListener('storage', ({ key }) => key && changed(key));
}
