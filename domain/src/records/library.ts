export interface LibraryItem {
  id: string;
  title: string;
  author: string;
  format: string;
  /** Null where the catalogue does not state availability. */
  available: boolean | null;
  url: string;
}
