import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  Screen,
  ScreenScroll,
  StackHeader,
  Switch,
  TextButton,
  TextField,
} from '@/components/ui';
import { useStations } from '@/features/stations';
import { Tip } from '@/features/tips';
import { showSaveFailure } from '@/services/toast';
import { spacing } from '@/theme';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import type { Journey } from '../model/journey';
import { journeyFormSchema, MAX_NAME_LENGTH, type JourneyForm } from '../model/journeyForm';
import { deleteJourney, saveJourney } from '../model/journeyStore';
import { getDefaultName } from '../model/journeyText';
import { LegsField } from './LegsField';
import { WindowsField } from './WindowsField';

const SAVE_FAILED = 'This journey could not be saved. Free some space on your phone and try again.';
const FIELDS_INVALID = 'Not saved yet. Check the notes in red below.';

interface JourneyEditorProps {
  /** Absent for a new journey. */
  journey?: Journey;
  defaultValues: JourneyForm;
}

export function JourneyEditor({ journey, defaultValues }: JourneyEditorProps) {
  const stations = useStations();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues,
    resolver: zodResolver(journeyFormSchema),
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const nameField = useController({ control, name: 'name' }).field;
  const spotlightField = useController({ control, name: 'spotlight' }).field;
  const defaultName = getDefaultName(useWatch({ control, name: 'legs' }), stations);
  const { isPromptOpen, closePrompt, discardChanges, returnHome } = useDiscardPrompt(isDirty);
  const [isDeletePromptOpen, setIsDeletePromptOpen] = useState(false);

  const submitForm = handleSubmit(async (form) => {
    try {
      await saveJourney({ ...form, name: form.name || (defaultName ?? '') }, journey);
      returnHome();
    } catch {
      setError('root', { message: SAVE_FAILED });
    }
  });

  function confirmDelete(journeyId: string) {
    setIsDeletePromptOpen(false);
    deleteJourney(journeyId).then(returnHome, showSaveFailure);
  }

  return (
    <Screen>
      <StackHeader title={journey ? 'Edit journey' : 'New journey'} isForm>
        <Button
          label="Save"
          isSmall
          disabled={isSubmitting || isSubmitSuccessful}
          onPress={() => void submitForm()}
        />
      </StackHeader>
      {Object.keys(errors).length > 0 && (
        <Banner
          role="alert"
          tone="red"
          icon="alert-circle"
          title={errors.root?.message ?? FIELDS_INVALID}
          style={{ marginHorizontal: spacing.lg, marginBottom: spacing.md }}
        />
      )}
      <ScreenScroll>
        <TextField
          label="Name"
          placeholder={defaultName ?? 'To work'}
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          value={nameField.value}
          onChangeText={nameField.onChange}
        />
        <LegsField control={control} />
        <WindowsField control={control} />
        <Card>
          <ListRow icon="star" title="Spotlight" caption="Always at the top of Home">
            <Switch
              label="Spotlight"
              value={spotlightField.value}
              onChange={spotlightField.onChange}
            />
          </ListRow>
        </Card>
        <Tip message="Each leg is one direct train. If you change on the way, add a connecting leg." />
        {journey && (
          <TextButton
            label="Delete journey"
            icon="trash-outline"
            tone="red"
            onPress={() => setIsDeletePromptOpen(true)}
          />
        )}
      </ScreenScroll>
      {isPromptOpen && (
        <ConfirmSheet
          title="Discard your changes?"
          message="This journey has changes that are not saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={discardChanges}
          onClose={closePrompt}
        />
      )}
      {journey && isDeletePromptOpen && (
        <ConfirmSheet
          title="Delete this journey?"
          message={`“${journey.name}” will be removed from this phone.`}
          confirmLabel="Delete"
          cancelLabel="Keep journey"
          onConfirm={() => confirmDelete(journey.id)}
          onClose={() => setIsDeletePromptOpen(false)}
        />
      )}
    </Screen>
  );
}
