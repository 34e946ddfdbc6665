import type { GpsFix } from '../../domain/position';
import type { PermissionSource } from '../PermissionSource';
import type { Unsubscribe } from '../Unsubscribe';

export interface LocationProvider extends PermissionSource {
  watchPosition(listener: (fix: GpsFix) => void): Unsubscribe;
}
