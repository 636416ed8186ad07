import { getRecordTitle, LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import type { ListName } from '@fingerpost/domain/lists/names';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { formatCount } from '@fingerpost/domain/text';
import { Button } from '@/components/base/Button';
import { useAppServices } from '@/hooks/useAppServices';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast } from '@/lib/toasts';
import type { RecordEditor } from '../form/useRecordEditor';
import type { ListRecord } from '../useStaffList';

const CONSEQUENCES: Record<ListName, string> = {
  businesses: 'Its links and QR codes will stop working. To hide it for now, turn off Active instead.',
  services: 'It will no longer be listed under Community services.',
  events: 'Its links and QR codes will stop working. Other weeks of a repeated event are kept.',
  offers: 'It will no longer show on Home or with its business.',
  'car-parks':
    'Its live count and its history of free spaces go with it. To shut it for now, turn on Closed instead.',
  grounds: 'Nobody will get alerts for it any more.',
  'collection-dates': 'Residents will no longer be able to book it.',
  contacts: 'It will no longer be listed under Contact council.',
  notices: 'It will no longer show on Home.',
  'reply-templates': 'Replies already sent with it are kept.',
};

export function DeleteRecordButton({ editor, record }: { editor: RecordEditor; record: ListRecord }) {
  const { api } = useAppServices();
  const { listName } = editor;
  const deletion = useRouteMutation(getStaffListRoutes(listName).delete);
  const title = getRecordTitle(listName, record);

  async function describeDependentRecords(): Promise<string> {
    if (listName !== 'businesses') return '';
    const offers = await api.call(getStaffListRoutes('offers').list, {});
    const offerCount = offers.filter((offer) => offer.business_id === record.id).length;
    return offerCount > 0 ? `Its ${formatCount(offerCount, 'offer')} will be deleted too. ` : '';
  }

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${title}”?`,
      message: `This cannot be undone. ${await describeDependentRecords()}${CONSEQUENCES[listName]}`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync({ id: record.id });
    editor.closeForm(`Deleted “${title}”.`);
  }

  return (
    <Button
      label={`Delete ${LIST_DESCRIPTIONS[listName].singular}`}
      icon="trash-can-outline"
      variant="danger"
      size="small"
      isBusy={deletion.isPending}
      onPress={() => deleteRecord().catch(showErrorToast)}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
