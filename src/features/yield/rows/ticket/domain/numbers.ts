import Big from 'big.js';

/** A ticket number as it is compared with others. */
export function numberKey(ticketNo: string): string {
  return ticketNo.trim().toUpperCase();
}

/** Adds one to the last digits, keeping letters and leading zeros. */
export function nextTicketNumber(ticketNo: string): string {
  return /\d/.test(ticketNo)
    ? ticketNo.replace(/\d+(?=\D*$)/, (digits) =>
        new Big(digits).plus(1).toFixed().padStart(digits.length, '0')
      )
    : '';
}
