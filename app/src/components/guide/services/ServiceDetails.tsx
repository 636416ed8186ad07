import type { CommunityService } from '@fingerpost/domain/records/guide';
import { Card } from '../../base/Card';
import { Stack } from '../../base/Layout';
import { Text } from '../../base/Text';
import { ContactRows } from '../../contact/ContactRows';
import { getServiceAppearance } from '../categoryAppearance';
import { HeroCard } from '../HeroCard';
import { TextCard } from '../TextCard';

export function ServiceDetails({ service }: { service: CommunityService }) {
  return (
    <Stack>
      <HeroCard
        pictureUrl={null}
        {...getServiceAppearance(service.category)}
        eyebrow={service.category}
        title={service.name}
      >
        {service.description !== '' && <Text selectable>{service.description}</Text>}
      </HeroCard>
      <TextCard title="Eligibility" text={service.eligibility} />
      <TextCard title="Hours" text={service.hours} />
      {(service.phone !== null || service.email !== null) && (
        <Card title="Contact" gap="sm">
          <ContactRows phone={service.phone} email={service.email} />
        </Card>
      )}
    </Stack>
  );
}
