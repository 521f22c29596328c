export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** How long it is worth trying to deliver, in milliseconds. Three days if absent. */
  lifetime?: number;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Sends what is waiting and due. */
  flush?(): Promise<void>;
  stop?(): Promise<void>;
}
