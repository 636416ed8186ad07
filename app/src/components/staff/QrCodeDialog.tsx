import { html } from '@fingerpost/domain/html';
import type { Village } from '@fingerpost/domain/records/village';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Dialog } from '@/components/base/Dialog';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { printDocument } from '@/device/print';
import { useVillage } from '@/hooks/useVillage';

const PREVIEW_SIZE = 240;
// Phones rasterize at their pixel density. A browser would use only `PREVIEW_SIZE` pixels.
const RASTER_SIZE = Platform.select({ web: { width: 1200, height: 1200 } });

export interface QrCodeTarget {
  title: string;
  /** The public screen's path, with its leading slash. */
  path: string;
}

function buildPoster(village: Village, title: string, url: string, pngBase64: string) {
  return html`<div class="centered">
    <p style="margin: 10mm 0 4mm; font-size: 18pt">${village.name}</p>
    <h1 style="padding-bottom: 8mm; font-size: ${title.length > 60 ? 22 : 38}pt; line-height: 1.15">
      ${title}
    </h1>
    <img alt="QR code" src="data:image/png;base64,${pngBase64}" style="width: 125mm; margin: 6mm 0" />
    <p style="font-size: 20pt">Point your phone’s camera here</p>
    <p style="font-size: 13pt">No app needed. From ${village.council_name}.</p>
    <p class="muted">${url}</p>
  </div>`;
}

export function QrCodeDialog({ title, path, onClose }: QrCodeTarget & { onClose(): void }) {
  const village = useVillage();
  const [svg, setSvg] = useState<Svg | null>(null);
  const url = village.public_url + path;
  const printing = useMutation({
    async mutationFn(source: Svg) {
      const pngBase64 = await new Promise<string>((resolve) => source.toDataURL(resolve, RASTER_SIZE));
      await printDocument(title, buildPoster(village, title, url, pngBase64));
    },
  });

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button
          label="Print poster"
          icon="printer"
          isBusy={printing.isPending}
          onPress={() => svg && printing.mutate(svg)}
          style={{ flexGrow: 1 }}
        />
      }
    >
      <Stack align="center" gap="sm">
        <View accessible role="img" aria-label={`QR code for ${title}`}>
          <QRCode value={url} size={PREVIEW_SIZE} quietZone={24} getRef={setSvg} />
        </View>
        <Text align="center">An A4 poster for a window, gate or noticeboard. It works without the app.</Text>
        <Text variant="caption" align="center" selectable>
          {url}
        </Text>
      </Stack>
      {printing.error && <Callout role="alert" tone="danger" message={printing.error.message} />}
    </Dialog>
  );
}
