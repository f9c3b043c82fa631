import type { ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';

/** A file of its own, so that the web loads the QR library only for someone who holds a ticket. */
export default function TicketCode({
  payload,
  size,
}: {
  payload: string;
  size: number;
}): ReactElement {
  return <QRCode value={payload} size={size} quietZone={size / 10} />;
}
