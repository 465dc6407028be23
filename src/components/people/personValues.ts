import * as field from '@/domain/records/fields';

/** The form values of a `PersonField`. */
export interface PersonValues {
  /** While `personName` is not blank, this is the id reserved for a new person of that name. */
  personId: string;
  /** A name that was typed and not yet resolved to a person. Drafts keep it; records don't. */
  personName: string;
}

/** Validates `personName`, and returns the other values. */
export function omitPersonName<Values extends PersonValues>(
  { personName, ...values }: Values,
  reject: (path: string, message: string) => void,
): Omit<Values, 'personName'> {
  const [issue] = field.text(field.MAX_NAME).safeParse(personName).error?.issues ?? [];
  if (issue) reject('personName', issue.message);
  return values;
}
