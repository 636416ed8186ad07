import { reportRoutes } from '@fingerpost/domain/routes/reports';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { useMemo, useState } from 'react';
import { useAppServices } from '@/hooks/useAppServices';
import { useStore } from '@/hooks/useStore';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { Touchable } from '../base/Touchable';
import { PhotoFrame } from './PhotoFrame';
import { PhotoViewer } from './PhotoViewer';

/** A sent report's photo, which the server gives only to its reporter and to staff. */
export function ReportPhoto({ reportId }: { reportId: string }) {
  const { serverUrl, session } = useAppServices();
  const { token } = useStore(session.store);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const uri = serverUrl + buildRoutePath(reportRoutes.getPhoto, { id: reportId });
  const source = useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [uri, token]);

  if (uri === failedUri) {
    return (
      <Callout
        tone="neutral"
        icon="image-off-outline"
        message="The photo could not be loaded."
        action={<Button label="Retry" variant="quiet" size="small" onPress={() => setFailedUri(null)} />}
      />
    );
  }
  return (
    <>
      <Touchable aria-label="Enlarge photo" onPress={() => setIsEnlarged(true)}>
        <PhotoFrame source={source} onError={() => setFailedUri(uri)} />
      </Touchable>
      {isEnlarged && <PhotoViewer source={source} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}
