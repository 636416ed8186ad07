import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import type { ListName } from '@fingerpost/domain/lists/names';
import {
  type FieldValues,
  findChangedGroups,
  formatGroupLabels,
  mergeEdits,
  selectGroupValues,
} from '@fingerpost/domain/lists/record-changes';
import { buildFormSchema } from '@fingerpost/domain/lists/record-form';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppServices } from '@/hooks/useAppServices';
import { useGoBack } from '@/hooks/useGoBack';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { ApiError } from '@/lib/apiErrors';
import { showToast } from '@/lib/toasts';
import type { ListRecord } from '../useStaffList';
import { getFormGroups } from './formLayouts';

export type RecordEditor = ReturnType<typeof useRecordEditor>;

/** The state of one record's form. `openedRecord` is null for a new one. It reads its arguments once. */
export function useRecordEditor(listName: ListName, openedRecord: ListRecord | null, initialValues: object) {
  const { api } = useAppServices();
  const goBack = useGoBack();
  const { singular } = LIST_DESCRIPTIONS[listName];
  const groups = getFormGroups(listName);
  const routes = getStaffListRoutes(listName);
  const creation = useRouteMutation(routes.create);
  const update = useRouteMutation(routes.update);
  // The copy that the edits are based on. A background refetch must not advance its version.
  const [record, setRecord] = useState(openedRecord);
  const [id] = useState(() => openedRecord?.id ?? randomUUID());
  const [contestedValues, setContestedValues] = useState<FieldValues>({});
  const [defaultValues] = useState(() => selectGroupValues(groups, initialValues));
  const { form, createSubmitHandler } = useSchemaForm(buildFormSchema(listName, groups), defaultValues);
  const isDirty = useWatch({
    control: form.control,
    compute: (values) => findChangedGroups(listName, record ?? defaultValues, values).length > 0,
  });
  const { leaveWithoutAsking } = useUnsavedChangesGuard(isDirty);

  /** Bases the form on the stored record, keeping what was typed, and returns the message to show. */
  async function rebaseForm(base: ListRecord): Promise<string> {
    const latest = await api.call(routes.get, { id });
    const merge = mergeEdits(listName, { base, mine: form.getValues(), theirs: latest });
    form.reset(merge.values, { keepDefaultValues: true });
    setRecord(latest);
    setContestedValues(merge.contestedValues);
    const detail = merge.theirGroups.length > 0 ? ` (${formatGroupLabels(merge.theirGroups)})` : '';
    return `Not saved: someone else has changed this ${singular}${detail}. What you typed is kept. Check it and save again.`;
  }

  async function updateRecord(base: ListRecord, values: FieldValues): Promise<ListRecord> {
    const changes = selectGroupValues(findChangedGroups(listName, base, values), values);
    // Saving an unchanged ground renews the time that residents see.
    if (Object.keys(changes).length === 0 && listName !== 'grounds') return base;
    try {
      return await update.mutateAsync({ id, body: { ...changes, version: base.version } });
    } catch (error) {
      const code = error instanceof ApiError ? error.code : null;
      if (code === 'version_conflict') throw new Error(await rebaseForm(base));
      if (code !== 'not_found') throw error;
      setRecord(null);
      throw new Error(`Not saved: someone else has deleted this ${singular}. Save again to add it back.`);
    }
  }

  async function saveRecord(values: FieldValues): Promise<ListRecord> {
    const saved = await (record
      ? updateRecord(record, values)
      : creation.mutateAsync({ body: { ...values, id } }));
    setRecord(saved);
    return saved;
  }

  function closeForm(toastMessage: string): void {
    showToast(toastMessage);
    leaveWithoutAsking(goBack);
  }

  return { listName, record, groups, form, contestedValues, createSubmitHandler, saveRecord, closeForm };
}
