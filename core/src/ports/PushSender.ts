export type PushOptions = {
  /** The rangebell:// link that a tap opens. */
  link?: string;
  /** Pushes that share an id replace each other on the phone. At most 64 bytes. */
  collapseId?: string;
};

/** 'unregistered' means that the push service reports the token as permanently invalid. */
export type PushResult = 'accepted' | 'unregistered' | 'failed';

export interface PushSender {
  send(
    token: string,
    title: string,
    body: string,
    options?: PushOptions,
  ): Promise<PushResult>;
}
