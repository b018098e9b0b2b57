/** Announces a committed change to the museum: the user's, or one that sync applied. */
export interface MuseumChange {
  origin: 'user' | 'sync';
}
