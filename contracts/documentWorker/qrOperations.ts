export interface QrOperations {
  /** `text` is null if the picture shows no readable QR code. */
  'decode-qr': { input: { path: string }; output: { text: string | null } };
}
