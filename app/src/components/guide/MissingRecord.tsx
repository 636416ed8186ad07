import { capitalizeText } from '@fingerpost/domain/text';
import { useIsFetching } from '@tanstack/react-query';
import { useNavigate } from '@/hooks/useNavigate';
import type { QueryState } from '@/hooks/useRouteQuery';
import { Button } from '../base/Button';
import { EmptyState } from '../base/EmptyState';
import { QueryView } from '../base/QueryView';
import { Screen } from '../screen/Screen';

const LISTS = {
  business: { screen: 'Directory', label: 'Browse the directory' },
  event: { screen: 'Events', label: 'See upcoming events' },
  service: { screen: 'Services', label: 'See all services' },
} as const;

interface MissingRecordProps {
  kind: keyof typeof LISTS;
  query: QueryState<unknown>;
}

/** The screen of a detail whose record is still loading, failed to load or is no longer public. */
export function MissingRecord({ kind, query }: MissingRecordProps) {
  const { replaceWith } = useNavigate();
  const { screen, label } = LISTS[kind];
  // A cached list may predate the record, so only a successful refresh shows that it is not listed.
  const isListCurrent = useIsFetching() === 0 && query.error === null;

  return (
    <Screen title={capitalizeText(kind)} queries={[query]}>
      <QueryView query={isListCurrent ? query : { ...query, data: undefined }}>
        {() => (
          <EmptyState
            icon="sign-direction"
            title={`This ${kind} is not listed`}
            message="It may have ended or been removed since the link was shared."
          >
            <Button label={label} onPress={() => replaceWith(screen)} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
