import { getClockTime, type PlannedRoute } from '@rightaway/shared';
import { useState } from 'react';
import { Button, Card, Column, Divider, Icon, Pill, Row, Text, Touchable } from '@/components/ui';
import { openNewJourneyEditor } from '@/features/journeys';
import { getShortStationName, useStations } from '@/features/stations';
import { convertToLegs, formatOtherDay, formatRouteSummary } from '../model/routeView';
import { SegmentRow } from './SegmentRow';
import { SegmentStrip } from './SegmentStrip';

interface RouteCardProps {
  route: PlannedRoute;
  labels: string[];
  requestedDate: string;
}

export function RouteCard({ route, labels, requestedDate }: RouteCardProps) {
  const stations = useStations();
  const [isExpanded, setIsExpanded] = useState(false);
  const legs = convertToLegs(route);
  const summary = formatRouteSummary(route);

  function describeEnd(crs: string, dateTime: string) {
    return {
      time: getClockTime(dateTime),
      day: formatOtherDay(dateTime, requestedDate),
      name: getShortStationName(stations, crs),
    };
  }
  const departure = describeEnd(route.departCrs, route.departAt);
  const arrival = describeEnd(route.arriveCrs, route.arriveAt);
  const spokenEnds = [departure, arrival].map(({ time, day, name }) =>
    [time, day, name].filter(Boolean).join(' '),
  );

  return (
    <Card testID="route">
      <Touchable
        aria-label={[spokenEnds.join(' to '), summary, ...labels].join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Column gap="sm">
          <Column>
            <Row gap="md">
              <Text variant="time">{departure.time}</Text>
              <SegmentStrip segments={route.segments} />
              <Text variant="time">{arrival.time}</Text>
            </Row>
            <Row align="flex-start">
              {[departure, arrival].map(({ name, day }, index) => (
                <Column key={index} fill>
                  <Text
                    variant="caption"
                    color="textCaption"
                    align={index === 0 ? undefined : 'right'}
                  >
                    {day && (
                      <Text variant="label" color="amber">
                        {day}
                        {'\n'}
                      </Text>
                    )}
                    {name}
                  </Text>
                </Column>
              ))}
            </Row>
          </Column>
          <Row>
            <Row fill wrap gap="xs">
              <Text variant="label" shrink style={{ flexGrow: 1 }}>
                {summary}
              </Text>
              {labels.map((label) => (
                <Pill key={label} label={label} isSmall />
              ))}
            </Row>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
          </Row>
        </Column>
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          {route.segments.map((segment, index) => (
            <SegmentRow key={index} segment={segment} next={route.segments[index + 1]} />
          ))}
          {legs && (
            <Button
              label="Save as journey"
              icon="bookmark-outline"
              tone="brand"
              isSmall
              onPress={() => openNewJourneyEditor(legs)}
            />
          )}
        </>
      )}
    </Card>
  );
}
