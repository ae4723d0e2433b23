import { Banner, Card, Column, Pill, Row, Text } from '@/components/ui';
import { describeRide, formatPortion } from '@/features/trains';
import { UNKNOWN_VALUE } from '@/services/format';
import type { ServiceState } from '../hooks/useServices';
import { describeRunningState, formatHeadline } from '../model/progress';
import { findUserStops } from '../model/userStops';
import { Carriages } from './Carriages';

export function ServiceSummaryCard({ ride, service, isLive, failure }: ServiceState) {
  const { operator, originName, carriages, mode, reason, portion } = service ?? ride;
  const status = service
    ? describeRunningState(service, findUserStops(ride, service.callingPoints), isLive)
    : describeRide(ride).status;
  const pendingHeadline = failure ? 'Position not known' : `Finding your ${mode}…`;
  return (
    <Card gap="sm">
      <Column gap="xxs">
        <Text role="heading" aria-level={2} variant="cardTitle">
          {service ? formatHeadline(service, isLive) : pendingHeadline}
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
