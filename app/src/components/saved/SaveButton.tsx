import { type SavedKind, useSavedIds } from '@/hooks/useSavedIds';
import { IconButton } from '../base/Button';

interface SaveButtonProps {
  kind: SavedKind;
  id: string;
  name: string;
}

export function SaveButton({ kind, id, name }: SaveButtonProps) {
  const { savedIds, toggleSaved } = useSavedIds(kind);
  const isSaved = savedIds.includes(id);
  return (
    <IconButton
      label={isSaved ? `Remove ${name} from saved` : `Save ${name}`}
      icon={isSaved ? 'heart' : 'heart-outline'}
      variant={isSaved ? 'primary' : 'tinted'}
      onPress={() => toggleSaved(id)}
    />
  );
}
