import { MAX_LENGTHS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormTextField } from '../../../components/ui';

interface NoteFieldsProps {
  labelEn: string;
  labelAr: string;
}

export function NoteFields({ labelEn, labelAr }: NoteFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<{
    noteEn: string;
    noteAr: string;
  }>();
  return (
    <>
      <FormTextField
        control={control}
        name="noteEn"
        label={labelEn}
        isOptional
        textDirection="ltr"
        maxLength={MAX_LENGTHS.note}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('noteAr')}
      />
      <FormTextField
        control={control}
        name="noteAr"
        label={labelAr}
        isOptional
        textDirection="rtl"
        maxLength={MAX_LENGTHS.note}
        enterKeyHint="done"
      />
    </>
  );
}
