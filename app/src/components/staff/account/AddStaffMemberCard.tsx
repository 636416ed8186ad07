import { staffMemberRoutes } from '@fingerpost/domain/routes/staff-members';
import { Card } from '@/components/base/Card';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/toasts';

export function AddStaffMemberCard() {
  const { form, createSubmitHandler } = useSchemaForm(staffMemberRoutes.add.body, { email: '' });
  const addMember = useRouteMutation(staffMemberRoutes.add, {
    onSuccess({ email }) {
      form.reset();
      showToast(`${email} can now sign in as staff.`);
    },
  });
  const submitForm = createSubmitHandler((body) => addMember.mutateAsync({ body }));

  return (
    <Card title="Add a colleague">
      <FormTextField
        control={form.control}
        name="email"
        label="Work email address"
        hint="Staff can edit the whole guide and see residents’ reports and bookings."
        inputMode="email"
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        control={form.control}
        label="Give staff access"
        icon="account-plus-outline"
        onPress={submitForm}
      />
    </Card>
  );
}
