import { callPhone } from '@/device/handoff';
import { usePublicList } from '@/hooks/usePublicList';
import { IconButton } from '../../base/Button';
import { Callout } from '../../base/Callout';

const NO_BREAK_SPACE = '\u00a0';

export function AfterHoursNotice() {
  const { data: contacts } = usePublicList('contacts');
  const phone = contacts?.find((contact) => contact.after_hours && contact.phone)?.phone;
  if (!phone) return null;
  return (
    <Callout
      tone="warning"
      title="Is it dangerous?"
      message={`Phone the after-hours line now on ${phone.replace(/ /g, NO_BREAK_SPACE)}.`}
      action={
        <IconButton
          label="Call the after-hours line"
          icon="phone"
          variant="secondary"
          onPress={() => callPhone(phone)}
        />
      }
    />
  );
}
