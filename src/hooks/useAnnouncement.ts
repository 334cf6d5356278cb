import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) {
      screenReader.announceMessage(message);
    }
  }, [message, screenReader]);
}
