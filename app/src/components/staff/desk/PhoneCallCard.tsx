import type { PhoneListEntry } from '@fingerpost/domain/records/phone-calls';
import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { formatDateTime } from '@fingerpost/domain/time/format';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { callPhone } from '@/device/handoff';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useVillageTime } from '@/hooks/useVillage';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toasts';

export function PhoneCallCard({ call }: { call: PhoneListEntry }) {
  const { navigateTo } = useNavigate();
  const time = useVillageTime();
  const callerName = call.caller_name ?? 'The caller';
  const completeCall = useRouteMutation(reportDeskRoutes.completePhoneCall, {
    onSuccess: () => showToast(`The call about ${call.reference} is done.`),
    onError: showErrorToast,
  });

  function openTopic(): void {
    if (call.report_id) navigateTo('StaffReport', { id: call.report_id });
    else navigateTo('StaffBookings', { q: call.reference });
  }

  async function markAsPhoned(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Have they been told?',
      message: `${callerName} comes off this list until ${call.reference} changes again.`,
      confirmLabel: 'Yes, they know',
    });
    if (isConfirmed) completeCall.mutate({ id: call.id });
  }

  return (
    <Card>
      <ListRow
        icon={call.report_id ? 'map-marker-alert-outline' : 'truck-outline'}
        title={callerName}
        subtitle={`${call.report_id ? 'Report' : 'Cleanup'} ${call.reference} · waiting since ${formatDateTime(call.waiting_since, time)}`}
        onPress={openTopic}
      />
      <Callout
        tone="info"
        icon="message-text-outline"
        title={call.messages.length > 1 ? 'Tell them (latest last)' : 'Tell them'}
      >
        {call.messages.map(({ id, message }) => (
          <Text key={id}>{message}</Text>
        ))}
      </Callout>
      <Row wrap>
        <Button
          label={`Call ${call.caller_phone}`}
          icon="phone"
          variant="secondary"
          size="small"
          onPress={() => callPhone(call.caller_phone)}
          style={styles.action}
        />
        <Button
          label="Mark as phoned"
          accessibleName={`Mark as phoned: ${callerName}`}
          icon="check"
          size="small"
          isBusy={completeCall.isPending}
          onPress={markAsPhoned}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
