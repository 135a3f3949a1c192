import { accountStore } from '@core/storage/keptStore';

/** A row, and how far past its top the screen begins. */
export interface Place {
  /** An entry's key is its position. */
  key: string;
  offset: number;
}

interface Bookmark {
  /** The newest entry that has been on this device's screen. The server is told when it can be. */
  seen: number;
  /** Null while the reader is above the entries. */
  place: Place | null;
  /** When the app was last known to be open at that place. */
  heldAt: number;
}

const PLACE_LIFE_MS = 30 * 60_000;

export const useBookmark = accountStore<Bookmark>('feedBookmark', {
  seen: 0,
  place: null,
  heldAt: 0,
});

export function noteSeen(position: number) {
  if (position > useBookmark.getState().seen) useBookmark.setState({ seen: position });
}

export const holdPlace = (place = useBookmark.getState().place) =>
  useBookmark.setState({ place, heldAt: Date.now() });

export function recentPlace(): Place | null {
  const { place, heldAt } = useBookmark.getState();
  return Date.now() - heldAt <= PLACE_LIFE_MS ? place : null;
}
