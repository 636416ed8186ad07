import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';

/** Shown when the `list` parameter of a URL names no list. */
export function UnknownList() {
  const { replaceWith } = useNavigate();
  return (
    <Screen title="Not found" appearance="staff">
      <EmptyState icon="sign-direction" title="There is no such list" message="The address may be mistyped.">
        <Button label="Open the staff area" onPress={() => replaceWith('Staff')} />
      </EmptyState>
    </Screen>
  );
}
