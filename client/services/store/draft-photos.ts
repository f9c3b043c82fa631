import { clear, del, set, values } from 'idb-keyval';

/** A photo on the owner's device. Ids sort in the order of choosing. */
export interface ChosenPhoto {
  id: string;
  file: File;
}

/** A draft's photos wait in the browser's IndexedDB, as they would not fit in the persisted store. */
export const draftPhotos = {
  read: (): Promise<ChosenPhoto[]> => values(),
  add: (photo: ChosenPhoto): Promise<void> => set(photo.id, photo),
  remove: (id: string): Promise<void> => del(id),
  clear: (): Promise<void> => clear(),
};
