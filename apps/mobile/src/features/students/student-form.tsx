import { valibotResolver } from '@hookform/resolvers/valibot';
import { LIMITS, type StudentProfile } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import {
  createNameSchema,
  createOptionalTextSchema,
  FormScreen,
  FormTextField,
  optionalEmailSchema,
} from '../../forms';
import { Divider } from '../../ui';

const studentSchema = v.object({
  name: createNameSchema("Enter the student's name"),
  level: createOptionalTextSchema(LIMITS.maxNameLength),
  phone: createOptionalTextSchema(LIMITS.maxPhoneLength),
  email: optionalEmailSchema,
  goals: createOptionalTextSchema(LIMITS.maxTextLength),
  notes: createOptionalTextSchema(LIMITS.maxTextLength),
  guardianName: createOptionalTextSchema(LIMITS.maxNameLength),
  guardianPhone: createOptionalTextSchema(LIMITS.maxPhoneLength),
  guardianEmail: optionalEmailSchema,
});

// Autofill would offer the professional's own details.
const NAME_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;
const PHONE_PROPS = { placeholder: 'Optional', inputMode: 'tel', autoComplete: 'off' } as const;
const EMAIL_PROPS = {
  placeholder: 'Optional',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

type StudentFormProps = {
  title: string;
  initialProfile: Partial<StudentProfile>;
  onSubmit: (profile: StudentProfile) => Promise<void>;
};

export function StudentForm({ title, initialProfile, onSubmit }: StudentFormProps): ReactElement {
  const form = useForm({ resolver: valibotResolver(studentSchema), defaultValues: getFormValues(initialProfile) });
  const { control } = form;
  return (
    <FormScreen title={title} submitLabel="Save student" form={form} onSubmit={onSubmit}>
      <FormTextField control={control} name="name" label="Name" autoFocus={!initialProfile.name} {...NAME_PROPS} />
      <FormTextField control={control} name="level" label="Level or grade" placeholder="Such as Beginner or Grade 9" />
      <FormTextField control={control} name="phone" label="Phone" {...PHONE_PROPS} />
      <FormTextField control={control} name="email" label="Email" {...EMAIL_PROPS} />
      <FormTextField control={control} name="goals" label="Goals" placeholder="What they want to achieve" multiline />
      <FormTextField control={control} name="notes" label="Notes" placeholder="Anything to remember" multiline />
      <Divider />
      <FormTextField
        control={control}
        name="guardianName"
        label="Parent or guardian"
        placeholder="Optional"
        {...NAME_PROPS}
      />
      <FormTextField control={control} name="guardianPhone" label="Parent's phone" {...PHONE_PROPS} />
      <FormTextField
        control={control}
        name="guardianEmail"
        label="Parent's email"
        returnKeyType="done"
        {...EMAIL_PROPS}
      />
    </FormScreen>
  );
}

function getFormValues(profile: Partial<StudentProfile>): v.InferInput<typeof studentSchema> {
  return {
    name: profile.name ?? '',
    level: profile.level ?? '',
    phone: profile.phone ?? '',
    email: profile.email ?? '',
    goals: profile.goals ?? '',
    notes: profile.notes ?? '',
    guardianName: profile.guardianName ?? '',
    guardianPhone: profile.guardianPhone ?? '',
    guardianEmail: profile.guardianEmail ?? '',
  };
}
