export const TICKET_CODE_LENGTH = 16;

export interface Ticket {
  bookingId: string;
  ticketCode: string;
}

/** The text inside an e-ticket's QR code. */
export function ticketPayload({ bookingId, ticketCode }: Ticket): string {
  return `bk:${bookingId}:${ticketCode}`;
}

export function parseTicketPayload(payload: string): Ticket | null {
  const [, bookingId, ticketCode] =
    /^bk:([\w-]+):([\w-]+)$/.exec(payload.trim()) ?? [];
  return bookingId && ticketCode ? { bookingId, ticketCode } : null;
}
