import { Card } from '../base/Card';
import { Text } from '../base/Text';

/** A titled card of text exactly as staff typed it. It renders nothing without any. */
export function TextCard({ title, text }: { title: string; text: string | null }) {
  if (!text) return null;
  return (
    <Card title={title} gap="sm">
      <Text selectable>{text}</Text>
    </Card>
  );
}
