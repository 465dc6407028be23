export function linkTo(path: string): string {
  return `fondays://${path}`;
}
