import axios from 'axios';
import {useState} from 'react';
import {useDeviceState} from './useDeviceState';

const FRIEND_EMAIL = 'nok@example.com';
const MAIL_POLLING_INTERVAL_MS = 300;

let friendClient = null;

async function listFriendMail() {
  return (await axios.get('/mailbox')).data.filter(
    ({to}) => to === FRIEND_EMAIL,
  );
}

/** Signs in as the app does, with the code that reaches the development mailbox. */
async function createFriendClient() {
  const previousId = (await listFriendMail())[0]?.id;
  await axios.post('/api/v1/sign-in-codes', {email: FRIEND_EMAIL});
  let mail;
  do {
    await new Promise(resolve => setTimeout(resolve, MAIL_POLLING_INTERVAL_MS));
    [mail] = await listFriendMail();
  } while (mail?.id === previousId);
  const [code] = mail.subject.match(/\d{6}/);
  const {data} = await axios.post('/api/v1/sessions', {
    email: FRIEND_EMAIL,
    code,
  });
  return axios.create({
    baseURL: '/api/v1',
    headers: {Authorization: `Bearer ${data.token}`},
  });
}

/** Accepts any pending request first. Returns the names of the recipients. */
async function sendToFriends(body) {
  friendClient ??= await createFriendClient();
  const friendships = (await friendClient.get('/friendships')).data.items;
  const friends = friendships
    .filter(({state}) => ['accepted', 'incoming'].includes(state))
    .map(({member}) => member);
  for (const {id} of friends) {
    await friendClient.put(`/friendships/${id}`);
    const chatId = (await friendClient.put(`/direct-chats/${id}`)).data.id;
    await friendClient.put(`/messages/${crypto.randomUUID()}`, {chatId, body});
  }
  return friends.map(friend => friend.displayName);
}

/** Sends a message as a sample member, and lists the phone's system notifications. */
export function FriendControls({device}) {
  const {systemNotifications} = useDeviceState(device);
  const [body, setBody] = useState('Sunset at Promthep tonight?');
  const [result, setResult] = useState(
    'Sign in as emma@example.com, or add Nok as a friend.',
  );

  function sendMessage() {
    sendToFriends(body).then(
      names => setResult(`Sent to ${names.join(', ')}`),
      error => setResult(error.response?.data.message ?? error.message),
    );
  }

  return (
    <>
      <label>
        Message
        <input value={body} onChange={event => setBody(event.target.value)} />
      </label>
      <button onClick={sendMessage}>Send as Nok to her friends</button>
      <p>
        <small>{result}</small>
      </p>
      {systemNotifications.map(notification => (
        <button
          key={notification.id}
          onClick={() => device.update({pressedNotification: notification})}>
          {notification.title}: {notification.body}
        </button>
      ))}
    </>
  );
}
