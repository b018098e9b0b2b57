import { and, eq, ne, or, type SQL, sql } from 'drizzle-orm';

import { selectRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits } from '@/database/schema';
import { correctTypos } from '@/domain/search/correctTypos';
import type { NameQuery } from '@/domain/search/nameQuery';
import {
  type CandidatesByTier,
  rankCandidates,
  type SearchCandidate,
} from '@/domain/search/rankCandidates';
import { buildGlobPatterns, isLatinWord, type SearchTerm } from '@/domain/search/searchTerm';

function compareLatestFirst(left: SearchCandidate, right: SearchCandidate): number {
  if (left.letGoAt === right.letGoAt) return right.number - left.number;
  return left.letGoAt < right.letGoAt ? 1 : -1;
}

function buildTermCondition(term: SearchTerm): SQL | undefined {
  return or(
    ...buildGlobPatterns(term).map((patterns) =>
      and(...patterns.map((pattern) => sql`${exhibits.normalizedName} GLOB ${pattern}`)),
    ),
  );
}

/** Selects a superset of the exhibits that `rankCandidates` accepts. */
function buildCandidateCondition(query: NameQuery): SQL | undefined {
  const longestTerm = query.terms.reduce((longest, term) =>
    term.token.length > longest.token.length ? term : longest,
  );
  if (isLatinWord(query.normalizedText)) return buildTermCondition(longestTerm);

  const hasItemTerm = or(...query.itemTerms.map(buildTermCondition));
  return or(
    buildTermCondition(longestTerm),
    and(
      sql`instr(${query.normalizedText}, ${exhibits.normalizedName})`,
      ne(exhibits.normalizedName, ''),
    ),
    hasItemTerm && and(eq(exhibits.category, query.category), hasItemTerm),
  );
}

/** Latest first. */
function listCandidates(database: Database, condition: SQL | undefined): SearchCandidate[] {
  const { id, number, normalizedName, category, reasonCode, letGoAt } = exhibits;
  const columns = { id, number, normalizedName, category, reasonCode, letGoAt };
  return selectRows(database, { columns, from: exhibits, where: condition }).sort(
    compareLatestFirst,
  );
}

function listAllNames(database: Database): string[] {
  return database
    .select({ json: sql<string>`json_group_array(${exhibits.normalizedName})` })
    .from(exhibits)
    .all()
    .flatMap(({ json }) => JSON.parse(json) as string[]);
}

function matchTerms(database: Database, query: NameQuery): CandidatesByTier {
  return rankCandidates(listCandidates(database, buildCandidateCondition(query)), query);
}

/** Best first. Typos are corrected only when no name matches as typed. */
export function findNameMatches(database: Database, query: NameQuery): CandidatesByTier {
  if (query.normalizedText === '') return { similar: [], close: [] };
  if (query.terms.length === 0) {
    // Text without letters or digits, such as an emoji.
    const containsText = sql`instr(${exhibits.normalizedName}, ${query.normalizedText})`;
    return { similar: listCandidates(database, containsText), close: [] };
  }

  const matches = matchTerms(database, query);
  if (matches.similar.length > 0 || matches.close.length > 0) return matches;

  const correctedQuery = correctTypos(query, listAllNames(database));
  if (correctedQuery === null) return matches;

  const { similar, close } = matchTerms(database, correctedQuery);
  return { similar: [], close: [...similar, ...close] };
}
