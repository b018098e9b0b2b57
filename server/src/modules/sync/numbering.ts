import type { ExhibitRecord } from './recordSchemas.js';

// A higher proposal is replaced, so that max + 1 cannot overflow the integer column.
const MAX_PROPOSED_NUMBER = 1_000_000_000;

function canDisplace(candidate: ExhibitRecord, holder: ExhibitRecord): boolean {
  const areBothLive = candidate.deletedAt === null && holder.deletedAt === null;
  return areBothLive && candidate.createdAt < holder.createdAt;
}

function compareByCreation(first: ExhibitRecord, second: ExhibitRecord): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt) || first.number - second.number;
}

/**
 * Resolves the numbers that `newExhibits` propose. `storedHolders` are the stored exhibits that
 * have one of those numbers. Returns every new exhibit and each renumbered holder.
 */
export function assignNumbers(
  newExhibits: ExhibitRecord[],
  storedHolders: ExhibitRecord[],
  storedMaxNumber: number,
): ExhibitRecord[] {
  const storedByNumber = new Map(storedHolders.map((holder) => [holder.number, holder]));
  const acceptedByNumber = new Map<number, ExhibitRecord>();
  const displaced: ExhibitRecord[] = [];
  let maxNumber = storedMaxNumber;

  for (const exhibit of newExhibits) {
    const holder = acceptedByNumber.get(exhibit.number) ?? storedByNumber.get(exhibit.number);
    if (exhibit.number > MAX_PROPOSED_NUMBER || (holder && !canDisplace(exhibit, holder))) {
      displaced.push(exhibit);
      continue;
    }
    if (holder) displaced.push(holder);
    acceptedByNumber.set(exhibit.number, exhibit);
    maxNumber = Math.max(maxNumber, exhibit.number);
  }

  // Renumbering after the whole batch keeps one conflict from cascading into the next proposal.
  const renumbered = displaced
    .sort(compareByCreation)
    .map((exhibit, index) => ({ ...exhibit, number: maxNumber + index + 1 }));
  return [...acceptedByNumber.values(), ...renumbered];
}
