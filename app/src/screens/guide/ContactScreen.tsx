import { EmptyState } from '@/components/base/EmptyState';
import { Grid } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { CouncilContactCard } from '@/components/contact/CouncilContactCard';
import { Screen } from '@/components/screen/Screen';
import { usePublicList } from '@/hooks/usePublicList';
import { useVillage } from '@/hooks/useVillage';
import { useBreakpoints } from '@/styles';

export function ContactScreen() {
  const village = useVillage();
  const { isPhone } = useBreakpoints();
  const query = usePublicList('contacts');
  // The emergency line comes first, so that nobody scrolls for it.
  const contacts = [...(query.data ?? [])].sort(
    (first, second) => Number(second.after_hours) - Number(first.after_hours),
  );

  return (
    <Screen title="Contact council" subtitle={village.council_name} width="wide" queries={[query]}>
      <QueryView query={query}>
        {() =>
          contacts.length > 0 ? (
            <Grid columns={isPhone ? 1 : 2} gap="md">
              {contacts.map((contact) => (
                <CouncilContactCard key={contact.id} contact={contact} />
              ))}
            </Grid>
          ) : (
            <EmptyState
              icon="phone-outline"
              title="No contacts listed yet"
              message="For now, find the council’s details on its website or your rates notice."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
