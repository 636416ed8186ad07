import type { CouncilContact } from '@fingerpost/domain/records/guide';
import { createStyles } from '@/styles';
import { Badge } from '../base/Badge';
import { Card } from '../base/Card';
import { IconText } from '../base/IconText';
import { ContactRows } from './ContactRows';

export function CouncilContactCard({ contact }: { contact: CouncilContact }) {
  const styles = useStyles();
  return (
    <Card title={contact.label} gap="sm" style={[styles.card, contact.after_hours && styles.emergencyCard]}>
      {contact.after_hours && <Badge label="Emergency after-hours line" icon="alert" tone="danger" />}
      {contact.hours !== null && <IconText icon="clock-outline" text={contact.hours} />}
      <ContactRows phone={contact.phone} email={contact.email} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  emergencyCard: { borderColor: colors.tones.danger.border },
}));
