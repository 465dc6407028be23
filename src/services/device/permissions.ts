import { Problem } from '@/domain/problem';

export const PERMISSIONS = ['camera', 'photos', 'calendar', 'notifications'] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** Thrown by a facility that asked for its permission and did not get it. */
export class PermissionDenied extends Problem {
  constructor(readonly permission: Permission) {
    super(`Fondays has no access to your ${permission}.`);
  }
}
