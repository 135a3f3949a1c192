// Pinned at 1.5, which has no types of its own: 1.6 crashes Node 20 on import.
declare module 'fs-native-extensions' {
  const locks: { tryLock: (file: number) => boolean };
  export default locks;
}
