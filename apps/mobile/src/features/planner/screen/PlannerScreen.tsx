import { MAX_PLAN_DAYS_AHEAD, type PlanRequest } from '@rightaway/shared';
import { replaceEqualDeep, useMutation } from '@tanstack/react-query';
import { memo, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  PageHeader,
  Screen,
  ScreenScroll,
  SkeletonRows,
} from '@/components/ui';
import { Tip } from '@/features/tips';
import { useNow } from '@/services/clock';
import { useIsOffline } from '@/services/connectivity';
import { useRailApi } from '@/services/railApi';
import { useReducedMotion } from '@/theme';
import { PlanFailure } from '../components/PlanFailure';
import { PlannerFormCard } from '../components/PlannerFormCard';
import { RouteCard } from '../components/RouteCard';
import { useTimetableNotice } from '../hooks/useTimetableNotice';
import {
  createPlanRequest,
  resolveDateTime,
  validatePlannerForm,
  type PlannerForm,
} from '../model/plannerForm';
import { plannerStore } from '../model/plannerStore';
import { listRouteLabels } from '../model/routeView';

/** Keeps the submit button in view above the results. */
const RESULTS_SCROLL_MARGIN = 100;

interface Search {
  form: PlannerForm;
  request: PlanRequest;
  requestedDate: string;
}

// The router renders a page again on every page turn.
export const PlannerScreen = memo(function PlannerScreen() {
  const railApi = useRailApi();
  const now = useNow();
  const isOffline = useIsOffline();
  const isMotionReduced = useReducedMotion();
  const timetableNotice = useTimetableNotice(now);
  const form = plannerStore.useValue((state) => state);
  const scrollRef = useRef<ScrollView>(null);
  const scrolledSubmission = useRef(0);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mutation = useMutation({
    mutationFn: ({ request }: Search) => railApi.planRoutes(request),
  });
  // Routes are hidden as soon as the form no longer describes them.
  const search = replaceEqualDeep(form, mutation.variables?.form) === form ? mutation : null;

  function findRoutes() {
    setHasSubmitted(true);
    const request = createPlanRequest(form, now);
    if (request) mutation.mutate({ form, request, requestedDate: resolveDateTime(form, now).date });
  }

  function scrollToResults(event: LayoutChangeEvent) {
    if (scrolledSubmission.current === mutation.submittedAt) return;
    scrolledSubmission.current = mutation.submittedAt;
    scrollRef.current?.scrollTo({
      y: event.nativeEvent.layout.y - RESULTS_SCROLL_MARGIN,
      animated: !isMotionReduced,
    });
  }

  const showsErrors = hasSubmitted || (form.fromCrs !== null && form.toCrs !== null);
  return (
    <Screen>
      <PageHeader overline={`Up to ${MAX_PLAN_DAYS_AHEAD} days ahead`} title="Plan a journey" />
      <ScreenScroll ref={scrollRef} hasPagerBar>
        {isOffline && (
          <Banner
            role="status"
            tone="amber"
            icon="cloud-offline-outline"
            title="You are offline"
            message="The planner will be back as soon as you have a signal."
          />
        )}
        {timetableNotice && (
          <Banner
            tone="amber"
            icon="calendar-outline"
            title={timetableNotice}
            message="Recent changes may be missing."
          />
        )}
        <PlannerFormCard
          form={form}
          errors={showsErrors ? validatePlannerForm(form, now) : {}}
          now={now}
        >
          <Button
            label="Find routes"
            icon="search"
            disabled={isOffline}
            isBusy={search?.isPending}
            onPress={findRoutes}
          />
          {search?.isError && !isOffline && (
            <PlanFailure error={search.error} onRetry={findRoutes} />
          )}
        </PlannerFormCard>
        {search?.isPending && (
          <Card>
            <SkeletonRows label="Finding routes" rowCount={2} />
          </Card>
        )}
        {search?.isSuccess && (
          <Column gap="md" onLayout={scrollToResults}>
            {search.data.map((route) => (
              <RouteCard
                key={route.id}
                route={route}
                labels={listRouteLabels(route, search.data)}
                requestedDate={search.variables.requestedDate}
              />
            ))}
            {search.data.length === 0 && (
              <EmptyState
                illustration="stopSignal"
                title="No routes found for this time"
                message="Try another time or day, or a station nearby."
              />
            )}
          </Column>
        )}
        <Tip
          message={
            search?.data?.length
              ? 'Tap a route to see every stop. These are timetabled times, not live ones.'
              : 'Routes can include the tube, metro, buses and short walks between stations.'
          }
        />
      </ScreenScroll>
    </Screen>
  );
});
