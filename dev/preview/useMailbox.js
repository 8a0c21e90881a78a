import {useEffect, useState} from 'react';

const POLLING_INTERVAL_MS = 1000;

/** Returns the SMTP sink's messages, newest first; null until the first response. */
export function useMailbox() {
  const [messages, setMessages] = useState(null);

  useEffect(() => {
    async function loadMessages() {
      const response = await fetch('/mailbox');
      if (response.ok) {
        setMessages(await response.json());
      }
    }
    loadMessages();
    const intervalId = setInterval(loadMessages, POLLING_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return messages;
}
