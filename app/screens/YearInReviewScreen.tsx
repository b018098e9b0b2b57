export function YearInReviewScreen(): null {
  return null;
}
