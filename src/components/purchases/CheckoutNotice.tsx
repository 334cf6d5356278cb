import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice, type NoticeProps } from '../common';

export const STORE_UNAVAILABLE_MESSAGE = 'Couldn’t reach the app store. Please try again in a moment.';

const NOTICES = {
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    message: 'Buying needs a connection. Everything you’ve written is saved here.',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    message: 'Buying is paused until Quillstep can be reached. Everything you’ve written is saved here.',
  },
  pending: {
    icon: 'time-outline',
    tone: 'primary',
    message: 'Your payment is waiting for approval. You can close this: the purchase is added once it goes through.',
  },
  cancelled: {
    icon: 'information-circle-outline',
    tone: 'neutral',
    message: 'Purchase cancelled. You haven’t been charged.',
  },
  refused: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    message: 'The app store didn’t allow the payment. Check your payment details and purchase settings there.',
  },
  unavailable: { icon: 'alert-circle-outline', tone: 'warning', message: STORE_UNAVAILABLE_MESSAGE },
  unknown: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    message: 'The purchase didn’t go through. Try again, or choose Restore purchases if you were charged.',
  },
} satisfies Record<string, NoticeProps>;

export type CheckoutState = keyof typeof NOTICES;

export interface CheckoutNoticeProps {
  state: CheckoutState;
}

export function CheckoutNotice({ state }: CheckoutNoticeProps): ReactElement {
  useAnnouncement(NOTICES[state].message);
  return <Notice {...NOTICES[state]} />;
}
