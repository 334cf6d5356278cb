import { type ReactElement, useEffect, useState } from 'react';

import { Button, Caption } from '../common';

const RESEND_DELAY_SECONDS = 30;

export interface ResendButtonProps {
  /** When the latest code was sent, in milliseconds since the epoch. */
  sentAt: number;
  /** Skips the delay, since the latest code can no longer be used. */
  isCodeSpent: boolean;
  isLoading: boolean;
  onPress(): void;
}

export function ResendButton({ sentAt, isCodeSpent, isLoading, onPress }: ResendButtonProps): ReactElement {
  // Timers pause while the writer is in their mail app, so the remaining time comes from the clock.
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round(Math.max(now - sentAt, 0) / 1_000);
  const isWaiting = remainingSeconds > 0 && !isCodeSpent;

  useEffect(() => {
    const timer = isWaiting ? setInterval(() => setNow(Date.now()), 1_000) : undefined;
    return () => clearInterval(timer);
  }, [isWaiting]);

  return isWaiting ? (
    <Caption className="py-3 text-center">
      {`You can ask for a new code in 0:${String(remainingSeconds).padStart(2, '0')}`}
    </Caption>
  ) : (
    <Button variant="text" size="small" label="Send a new code" isLoading={isLoading} onPress={onPress} />
  );
}
