import {useRef} from 'react';
import {useMailbox} from './useMailbox';

/** Shows new mail like a phone's notification, where the window has no room for the panel. */
export function MailBanner() {
  const messages = useMailbox();
  const initialIds = useRef(null);
  if (!messages) {
    return null;
  }
  initialIds.current ??= new Set(messages.map(message => message.id));
  const [latest] = messages;
  if (!latest || initialIds.current.has(latest.id)) {
    return null;
  }
  return (
    <aside key={latest.id} className="mail-banner">
      <small>Development mailbox · {latest.to}</small>
      <strong>{latest.subject}</strong>
    </aside>
  );
}
