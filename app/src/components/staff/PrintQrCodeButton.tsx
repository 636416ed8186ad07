import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/base/Button';
import { QrCodeDialog, type QrCodeTarget } from './QrCodeDialog';

type PrintQrCodeButtonProps = QrCodeTarget & Pick<ButtonProps, 'variant' | 'size' | 'style'>;

export function PrintQrCodeButton({ title, path, ...buttonProps }: PrintQrCodeButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Print QR code"
        icon="qrcode"
        variant="secondary"
        size="small"
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <QrCodeDialog title={title} path={path} onClose={() => setIsOpen(false)} />}
    </>
  );
}
