import type { GroundStatus } from '@fingerpost/domain/records/grounds';
import { GROUNDS_PATH } from '@fingerpost/domain/rules/ground-alerts';
import { summarizeGrounds } from '@fingerpost/domain/rules/ground-summary';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Grid, Row } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { GroundSelectionBar } from '@/components/staff/grounds/GroundSelectionBar';
import { GroundStatusDialog } from '@/components/staff/grounds/GroundStatusDialog';
import { StaffGroundCard } from '@/components/staff/grounds/StaffGroundCard';
import { PrintQrCodeButton } from '@/components/staff/PrintQrCodeButton';
import { useNavigate } from '@/hooks/useNavigate';
import { usePublicList } from '@/hooks/usePublicList';
import { useBreakpoints } from '@/styles';

export function StaffGroundsScreen() {
  const query = usePublicList('grounds');
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const [change, setChange] = useState<{ ids: string[]; status: GroundStatus } | null>(null);
  const grounds = query.data ?? [];
  const selectedGrounds = grounds.filter(({ id }) => selection[id]);
  const targetIds = (selectedGrounds.length > 0 ? selectedGrounds : grounds).map(({ id }) => id);

  function finishChange(): void {
    setChange(null);
    setSelection({});
  }

  return (
    <Screen
      title="Ground status"
      subtitle={query.data && summarizeGrounds(grounds).headline}
      appearance="staff"
      width="wide"
      queries={[query]}
      toolbar={
        grounds.length > 0 && (
          <GroundSelectionBar
            selectedCount={selectedGrounds.length}
            onChooseStatus={(status) => setChange({ ids: targetIds, status })}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          grounds.length === 0 ? (
            <EmptyState
              icon="soccer-field"
              title="No grounds yet"
              message="Add your sports grounds, then set their status here."
            >
              <Button
                label="Add ground"
                icon="plus"
                onPress={() => navigateTo('StaffRecord', { list: 'grounds', id: 'new' })}
              />
            </EmptyState>
          ) : (
            <>
              <Grid columns={isPhone ? 1 : 2}>
                {grounds.map((ground) => (
                  <StaffGroundCard
                    key={ground.id}
                    ground={ground}
                    isSelected={selection[ground.id] ?? false}
                    onSelect={(isSelected) => setSelection({ ...selection, [ground.id]: isSelected })}
                    onEdit={() => setChange({ ids: [ground.id], status: ground.status })}
                  />
                ))}
              </Grid>
              <Row wrap>
                <Button
                  label="Add or edit grounds"
                  icon="playlist-edit"
                  variant="secondary"
                  size="small"
                  onPress={() => navigateTo('StaffList', { list: 'grounds' })}
                />
                <PrintQrCodeButton title="Is the ground open today?" path={GROUNDS_PATH} />
              </Row>
            </>
          )
        }
      </QueryView>
      {change && (
        <GroundStatusDialog
          grounds={grounds.filter(({ id }) => change.ids.includes(id))}
          initialStatus={change.status}
          onSaved={finishChange}
          onClose={() => setChange(null)}
        />
      )}
    </Screen>
  );
}
