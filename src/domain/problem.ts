/** A failure whose message is written for the user. */
export class Problem extends Error {}

export function explain(error: unknown): string {
  return error instanceof Problem ? error.message : 'Something went wrong. Please try again.';
}
