export function EditExhibitScreen(): null {
  return null;
}
