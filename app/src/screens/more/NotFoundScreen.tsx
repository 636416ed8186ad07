import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';

export function NotFoundScreen() {
  const { replaceWith } = useNavigate();
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="sign-direction"
        title="This sign points nowhere"
        message="The link may be old or mistyped."
      >
        <Button label="Go to Home" onPress={() => replaceWith('Home')} />
      </EmptyState>
    </Screen>
  );
}
