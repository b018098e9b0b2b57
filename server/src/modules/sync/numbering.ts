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

interface ResolvedProposals {
  accepted: ExhibitRecord[];
  /** New and stored exhibits that need another number. */
  displaced: ExhibitRecord[];
}

/** `storedHolders` are the stored exhibits that have a number which `newExhibits` propose. */
export function resolveProposals(
  newExhibits: ExhibitRecord[],
  storedHolders: ExhibitRecord[],
): ResolvedProposals {
  const storedByNumber = new Map(storedHolders.map((holder) => [holder.number, holder]));
  const acceptedByNumber = new Map<number, ExhibitRecord>();
  const displaced: ExhibitRecord[] = [];

  for (const exhibit of newExhibits) {
    const holder = acceptedByNumber.get(exhibit.number) ?? storedByNumber.get(exhibit.number);
    if (exhibit.number > MAX_PROPOSED_NUMBER || (holder && !canDisplace(exhibit, holder))) {
      displaced.push(exhibit);
      continue;
    }
    if (holder) displaced.push(holder);
    acceptedByNumber.set(exhibit.number, exhibit);
  }
  return { accepted: [...acceptedByNumber.values()], displaced };
}

/** Renumbering after the whole batch keeps one conflict from cascading into the next proposal. */
export function renumberDisplaced(
  { accepted, displaced }: ResolvedProposals,
  storedMaxNumber: number,
): ExhibitRecord[] {
  const maxNumber = accepted.reduce((max, { number }) => Math.max(max, number), storedMaxNumber);
  return displaced
    .toSorted(compareByCreation)
    .map((exhibit, index) => ({ ...exhibit, number: maxNumber + index + 1 }));
}
