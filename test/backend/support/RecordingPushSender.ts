import type { PushOptions, PushResult, PushSender } from '@rangebell/core';

export type RecordedPush = PushOptions & {
  token: string;
  title: string;
  body: string;
};

export class RecordingPushSender implements PushSender {
  /** The accepted pushes, oldest first. */
  readonly pushes: RecordedPush[] = [];
  /** A token without an entry is accepted. */
  readonly resultByToken = new Map<string, PushResult>();

  async send(
    token: string,
    title: string,
    body: string,
    options?: PushOptions,
  ): Promise<PushResult> {
    const result = this.resultByToken.get(token) ?? 'accepted';
    if (result === 'accepted') {
      this.pushes.push({ token, title, body, ...options });
    }
    return result;
  }
}
