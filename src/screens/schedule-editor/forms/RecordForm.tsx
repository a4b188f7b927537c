import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFieldErrors } from '../../../api/describeError';
import { ConfirmWriteDialog } from '../../../components/staff/ConfirmWriteDialog';
import { SaveBar } from '../../../components/staff/SaveBar';
import { Banner, Button, DiscardGuard, Screen } from '../../../components/ui';
import type { RecordEditor } from './useRecordEditor';

interface RecordFormProps<Values extends FieldValues, Fields> {
  kind: 'rule' | 'event' | 'closure';
  churchLabel: string;
  form: UseFormReturn<Values>;
  editor: RecordEditor<Fields>;
  toFields(values: Values): Fields;
  children: ReactNode;
}

/** The frame of a form: saving, deleting, errors and the discard prompt. */
export function RecordForm<Values extends FieldValues, Fields>({
  kind,
  churchLabel,
  form,
  editor,
  toFields,
  children,
}: RecordFormProps<Values, Fields>): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { isNew, isFinished, saveWrite, deleteWrite } = editor;
  const { setError, getValues } = form;
  const { isDirty, errors } = form.formState;

  useEffect(() => {
    const messages = describeFieldErrors(saveWrite.error, t);
    for (const [name, message] of Object.entries(messages)) {
      if (name in getValues()) {
        setError(name as Path<Values>, { message });
      }
    }
  }, [saveWrite.error, getValues, setError, t]);

  const footer = (
    <>
      {Object.keys(errors).length > 0 && !saveWrite.error && (
        <Banner tone="danger" message={t('errors.codes.validation_failed')} />
      )}
      <SaveBar
        write={saveWrite}
        isDisabled={isFinished}
        onSave={form.handleSubmit(values => editor.save(toFields(values)))}
        onLoadLatest={editor.loadLatest}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`scheduleEditor.${kind}.${isNew ? 'newTitle' : 'editTitle'}`)}
        subtitle={churchLabel}
        footer={footer}
      >
        {children}
        {!isNew && (
          <Button
            variant="danger"
            icon={Trash}
            label={t(`scheduleEditor.${kind}.delete`)}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </Screen>
      <ConfirmWriteDialog
        isVisible={isConfirmingDelete && !isFinished}
        title={t(`scheduleEditor.${kind}.deleteTitle`)}
        message={t(`scheduleEditor.${kind}.deleteMessage`)}
        confirmLabel={t('common.delete')}
        write={deleteWrite}
        onConfirm={editor.remove}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      <DiscardGuard isDirty={isDirty} isFinished={isFinished} />
    </FormProvider>
  );
}
