import type { VehicleMode } from '@rightaway/shared';
import type { ReasonCodes, ServiceIdentity } from './model';
import type { RawIdentity, RawLocation } from './reply-schemas';

export function mapReasonCodes(source: RawIdentity | RawLocation): ReasonCodes {
  return {
    cancelReasonCode: source.cancelReason?.Value ?? null,
    delayReasonCode: source.delayReason?.Value ?? null,
  };
}

export function mapIdentity(identity: RawIdentity, mode: VehicleMode): ServiceIdentity {
  return {
    serviceId: identity.rid,
    mode,
    operatorName: identity.operator ?? null,
    operatorCode: identity.operatorCode ?? null,
    ...mapReasonCodes(identity),
  };
}
