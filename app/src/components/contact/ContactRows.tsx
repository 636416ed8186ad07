import { callPhone, composeEmail, openWebsite } from '@/device/handoff';
import { Stack } from '../base/Layout';
import { ListRow } from '../base/ListRow';

interface ContactRowsProps {
  phone?: string | null;
  email?: string | null;
  website?: string | null;
}

/** One row for each detail that is present. Each hands off to the device. */
export function ContactRows({ phone, email, website }: ContactRowsProps) {
  if (!phone && !email && !website) return null;
  return (
    <Stack gap="sm">
      {!!phone && <ListRow icon="phone" title="Call" subtitle={phone} onPress={() => callPhone(phone)} />}
      {!!email && <ListRow icon="email" title="Email" subtitle={email} onPress={() => composeEmail(email)} />}
      {!!website && (
        <ListRow
          icon="web"
          title="Website"
          subtitle={website.replace(/^https?:\/\/|\/$/gi, '')}
          onPress={() => openWebsite(website)}
        />
      )}
    </Stack>
  );
}
