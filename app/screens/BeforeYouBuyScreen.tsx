export function BeforeYouBuyScreen(): null {
  return null;
}
