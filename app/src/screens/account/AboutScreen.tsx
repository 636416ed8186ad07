import { formatRetentionPeriod } from '@fingerpost/domain/rules/retention';
import { STORED_DATA_TOPICS } from '@/components/account/storedDataTopics';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { Logo } from '@/components/base/Logo';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { Screen } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';
import { useVillage } from '@/hooks/useVillage';

export function AboutScreen() {
  const { name, council_name, retention_months } = useVillage();
  const { navigateTo } = useNavigate();
  return (
    <Screen title="About and privacy">
      <Card>
        <ListRow
          leading={<Logo size={56} />}
          title="Fingerpost"
          subtitle={`The guide to ${name}, published by ${council_name}.`}
        />
      </Card>
      <Section title="What the council stores">
        <Card>
          {STORED_DATA_TOPICS.map((topic) => (
            <ListRow key={topic.title} {...topic} />
          ))}
        </Card>
      </Section>
      <Section title="How long it is kept">
        <Card>
          <Text>
            {retention_months
              ? `Closed reports and past cleanups lose their personal details after ${formatRetentionPeriod(retention_months)}. Everything else is kept until you delete your account.`
              : 'Your details are kept until you delete your account.'}
          </Text>
        </Card>
      </Section>
      <Section title="Download or delete it">
        <Card>
          <Text>
            You can do either under Account, at any time. Deleting removes your email address, photos, street
            address and open bookings. Your reports stay so that the work gets done, but are no longer linked
            to you.
          </Text>
          <Row wrap>
            <Button
              label="Open Account"
              variant="secondary"
              size="small"
              onPress={() => navigateTo('Account')}
            />
            <Button
              label="Contact council"
              variant="quiet"
              size="small"
              onPress={() => navigateTo('Contact')}
            />
          </Row>
        </Card>
      </Section>
    </Screen>
  );
}
