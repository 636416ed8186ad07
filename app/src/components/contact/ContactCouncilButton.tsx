import { useNavigate } from '@/hooks/useNavigate';
import { Button } from '../base/Button';

/** The action of an empty state that only the council can fill. */
export function ContactCouncilButton() {
  const { navigateTo } = useNavigate();
  return <Button label="Contact council" variant="secondary" onPress={() => navigateTo('Contact')} />;
}
