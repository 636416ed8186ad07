import type { Business } from '@fingerpost/domain/records/guide';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { callPhone, openWebsite } from '@/device/handoff';
import { spacing } from '@/styles';
import { IconButton } from '../../base/Button';
import { Row, Stack } from '../../base/Layout';
import { Text } from '../../base/Text';
import { SaveButton } from '../../saved/SaveButton';
import { ShareButton } from '../../share/ShareButton';

function CaptionedAction({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <Stack gap="xs" align="center">
      {children}
      <Text variant="smallLabel" color="accentText" aria-hidden>
        {caption}
      </Text>
    </Stack>
  );
}

export function BusinessActions({ business: { id, name, phone, website } }: { business: Business }) {
  return (
    <Row wrap style={styles.actions}>
      {phone !== null && (
        <CaptionedAction caption="Call">
          <IconButton
            label={`Call ${name}`}
            icon="phone"
            variant="primary"
            onPress={() => callPhone(phone)}
          />
        </CaptionedAction>
      )}
      {website !== null && (
        <CaptionedAction caption="Website">
          <IconButton label={`Website of ${name}`} icon="web" onPress={() => openWebsite(website)} />
        </CaptionedAction>
      )}
      <CaptionedAction caption="Save">
        <SaveButton kind="businesses" id={id} name={name} />
      </CaptionedAction>
      <CaptionedAction caption="Share">
        <ShareButton title={name} path={`/directory/${id}`} />
      </CaptionedAction>
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { columnGap: spacing.lg, paddingVertical: spacing.sm } });
