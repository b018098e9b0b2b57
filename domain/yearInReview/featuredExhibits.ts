export const FEATURED_EXHIBIT_COUNT = 3;

/**
 * Returns the id for each featured position: the user's choice, or the best of `rankedIds` not yet
 * featured. `chosenIds` holds null where the chosen exhibit was deleted or moved to another year.
 */
export function resolveFeaturedIds(
  chosenIds: readonly (string | null)[],
  rankedIds: readonly string[],
): string[] {
  const unusedIds = rankedIds.filter((id) => !chosenIds.includes(id));
  return Array.from(
    { length: FEATURED_EXHIBIT_COUNT },
    (_, index) => chosenIds[index] ?? unusedIds.shift(),
  ).filter((id) => id !== undefined);
}

/** Replaces `outgoingId` with `incomingId`. When both are featured, they exchange positions. */
export function swapFeaturedId(
  featuredIds: readonly string[],
  outgoingId: string,
  incomingId: string,
): string[] {
  return featuredIds.map((id) => {
    if (id === outgoingId) return incomingId;
    return id === incomingId ? outgoingId : id;
  });
}
