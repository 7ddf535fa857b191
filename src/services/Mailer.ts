export interface MailMessage {
  subject: string;
  /** Plain text. */
  body: string;
  attachmentUris: readonly string[];
}

/** `handedOver` does not mean sent: Android reports it whatever the user does in the mail app. */
export type MailResult = 'handedOver' | 'cancelled';

export interface Mailer {
  /** On iOS, whether Mail has an account. On Android, whether a mail app is installed. */
  isAvailable(): Promise<boolean>;
  composeMessage(message: MailMessage): Promise<MailResult>;
}
