import { Fragment } from 'react';
import { Banner, Button, Column, Illustration } from '@/components/ui';
import { openPlanner } from '@/features/planner';
import { useManualRefresh } from '@/services/refresh';
import { spacing } from '@/theme';
import type { Note } from '../model/note';

export function CardNotes({ notes, isOnlyContent }: { notes: Note[]; isOnlyContent: boolean }) {
  const { refreshPage, isRefreshing } = useManualRefresh('home');
  return (
    <Column gap="sm" style={{ paddingVertical: spacing.md }}>
      {isOnlyContent && (
        <Illustration
          name={notes[0]?.action?.kind === 'retry' ? 'tunnel' : 'platform'}
          maxWidth={160}
        />
      )}
      {notes.map(({ action, ...banner }, index) => (
        <Fragment key={index}>
          <Banner {...banner} />
          {action?.kind === 'retry' && (
            <Button
              label="Try again"
              icon="refresh"
              tone="brand"
              isSmall
              isBusy={isRefreshing}
              onPress={refreshPage}
            />
          )}
          {action?.kind === 'plan' && (
            <Button
              label="Plan this trip"
              icon="map-outline"
              tone="brand"
              isSmall
              onPress={() => openPlanner(action.fromCrs, action.toCrs)}
            />
          )}
        </Fragment>
      ))}
    </Column>
  );
}
