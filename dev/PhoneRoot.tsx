export const PhoneRoot = (): null => null;
