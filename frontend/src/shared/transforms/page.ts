/** Where a list goes on. It is plain JSON, so that it can be cached on the device. */
export interface Cursor {
  value: string | number | { seconds: number; nanoseconds: number };
  path: string;
}

export interface Page<Item, Next = Cursor> {
  items: Item[];
  next: Next | null;
}
