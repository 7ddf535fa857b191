import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useFieldGroup, useFocusAfterSubmit } from '../../components/fields/FieldGroup';
import { IconButton } from '../../components/IconButton';
import { PageFooter } from '../../components/PageFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { useServices } from '../../store/AppContext';

const MAX_TWO_COLUMN_WIDTH = 1200;
const SAVE_FAILURE_MESSAGE =
  'Not saved. What you entered is still here. Check that the device has free space, then save again.';

interface FormPageProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** By field name. The footer names the first invalid field, which may be out of view. */
  fieldLabels: Record<string, string>;
  hasTwoColumns?: boolean;
  onSave: (values: Output) => Promise<void>;
  /** Offered in the header, with a confirmation. */
  deletion?: { label: string; question: string; message: string; run: () => Promise<void> };
  /** Leaves the screen after a successful write. By default it goes back. */
  onFinished?: () => void;
}

/** A form that stores nothing until Save, and keeps its input when the write fails. */
export function FormPage<Input extends FieldValues, Output>({
  title,
  subtitle,
  form,
  fieldLabels,
  hasTwoColumns = false,
  onSave,
  deletion,
  onFinished,
  children,
}: FormPageProps<Input, Output>): ReactElement {
  const navigation = useStackNavigation();
  const { errorReporter } = useServices();
  const { isDirty, isSubmitting, submitCount, errors } = useFormState({ control: form.control });
  const guard = useUnsavedChangesGuard(isDirty);
  const fields = useFieldGroup();
  const [writeFailure, setWriteFailure] = useState<string>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  useFocusAfterSubmit(fields, submitCount);

  async function finishAfter(write: Promise<void>, failureMessage: string): Promise<void> {
    setWriteFailure(undefined);
    try {
      await write;
    } catch (error) {
      errorReporter.captureException(error);
      setWriteFailure(failureMessage);
      return;
    }
    guard.allowLeaving();
    (onFinished ?? navigation.goBack)();
  }

  const submit = form.handleSubmit((values) => finishAfter(onSave(values), SAVE_FAILURE_MESSAGE));
  const [fieldMessage] = Object.entries(errors).map(
    ([name, error]) => `${fieldLabels[name]}: ${error?.message}`,
  );

  return (
    <Column fills>
      <ScreenHeader title={title} subtitle={subtitle} onBack={navigation.goBack}>
        {deletion && (
          <IconButton
            icon="trash-can-outline"
            label={deletion.label}
            color="destructive"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ScreenHeader>
      <ScrollPage isForm fields={fields} contentStyle={hasTwoColumns && styles.twoColumns}>
        <FormProvider {...form}>{children}</FormProvider>
      </ScrollPage>
      <PageFooter error={fieldMessage ?? writeFailure}>
        <Button label="Cancel" onPress={navigation.goBack} />
        <Button label="Save" variant="primary" isBusy={isSubmitting} onPress={submit} />
      </PageFooter>
      {deletion && isConfirmingDeletion && (
        <ConfirmDialog
          title={deletion.question}
          message={deletion.message}
          actions={[
            {
              label: 'Delete',
              isDestructive: true,
              onPress: () => finishAfter(deletion.run(), 'Not deleted. Try again.'),
            },
          ]}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
      {guard.dialog}
    </Column>
  );
}

const styles = StyleSheet.create({ twoColumns: { maxWidth: MAX_TWO_COLUMN_WIDTH } });
