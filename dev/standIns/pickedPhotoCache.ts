import { clear, createStore, get, set } from 'idb-keyval';

const store = createStore('benchtag-picked-photos', 'photos');

/** A phone's picker returns files that outlive the app, whereas an object URL ends with its page. */
export async function cachePickedPhotos(uris: string[]): Promise<void> {
  await clear(store);
  for (const uri of uris) await set(uri, await (await fetch(uri)).blob(), store);
}

/** Returns a URI that is valid in this page for a photo of the last pick, or else `uri` itself. */
export async function resolvePickedUri(uri: string): Promise<string> {
  const blob = await get<Blob>(uri, store);
  return blob ? URL.createObjectURL(blob) : uri;
}
