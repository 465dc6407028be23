import { PermissionDenied, type Permission } from '@/services/device/permissions';
import { controls } from './controls';

export function demand(permission: Permission): void {
  if (controls.getState().denied.includes(permission)) throw new PermissionDenied(permission);
}
