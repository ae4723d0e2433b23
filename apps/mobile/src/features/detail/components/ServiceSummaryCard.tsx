import type { TrackedService } from '@rightaway/shared';
import { Banner, Card, Column, Pill, Row, Text } from '@/components/ui';
import { formatPortion, type Ride } from '@/features/trains';
import { UNKNOWN_VALUE } from '@/services/format';
import { describeRunningState, formatHeadline } from '../model/progress';
import { findUserStops } from '../model/userStops';
import { Carriages } from './Carriages';

export interface ServiceProps {
  ride: Ride;
  service: TrackedService;
  isLive: boolean;
}

export function ServiceSummaryCard({ ride, service, isLive }: ServiceProps) {
  const { operator, originName, carriages, mode, reason, portion } = service;
  const status = describeRunningState(service, findUserStops(ride, service.callingPoints), isLive);
  return (
    <Card gap="sm">
      <Column gap="xxs">
        <Text role="heading" aria-level={2} variant="cardTitle">
          {formatHeadline(service, isLive)}
        </Text>
        <Text variant="caption" color="textCaption">
          {operator ?? UNKNOWN_VALUE} · from {originName}
        </Text>
      </Column>
      <Row wrap justify="space-between">
        {mode === 'train' && <Carriages count={carriages} />}
        <Pill {...status} />
      </Row>
      {reason !== null && (
        <Banner
          tone={status.tone === 'red' ? 'red' : 'amber'}
          icon="alert-circle-outline"
          message={reason}
        />
      )}
      {portion && <Banner tone="brand" icon="git-branch-outline" title={formatPortion(portion)} />}
    </Card>
  );
}
