import { mapIdentity } from './map-identity';
import { mapStops } from './map-stops';
import type { Service } from './model';
import { ProviderError } from './provider-error';
import { parseReply, serviceSchema } from './reply-schemas';
import { resolveRouteStart } from './route-start';

/** Maps the details of one service that the provider sent at `fetchedAt`. */
export function mapService(json: unknown, fetchedAt: number): Service {
  const service = parseReply(serviceSchema.nullable(), json, 'service');
  if (service === null || service.isPassengerService === false) {
    throw new ProviderError('unknown_service', 'No passenger service has this serviceId');
  }
  const mode = service.serviceType ?? 'train';
  const stops = mapStops(service.locations, {
    mode,
    routeStart: resolveRouteStart(service.locations, fetchedAt),
    formations: service.formation ?? [],
    isReverseFormation: service.isReverseFormation,
  });
  if (stops.every(({ crs }) => crs === null)) {
    throw new ProviderError(
      'provider_invalid_reply',
      "The provider's service has no calling point",
    );
  }
  return { ...mapIdentity(service, mode), stops, fetchedAt };
}
