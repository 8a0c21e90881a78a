import {buildErrorResponse} from '../../dev/fakes/apiServer';
import {FAKE_CHAT_ID, FAKE_FRIEND} from '../../dev/fakes/messageRecords';
import {selectUnreadNotificationCount} from '../../src/Reducers/notificationsSlice';
import {refreshContent} from '../../src/Reducers/deviceSlice';
import {openChat} from '../../src/Reducers/openChatSlice';
import {
  discardMessage,
  resendMessage,
  selectMessages,
  selectOutbox,
  sendMessage,
} from '../../src/Reducers/outboxSlice';
import {signOut} from '../../src/Reducers/sessionSlice';
import {getServerMember, launchSignedIn} from '../support/member';
import {launchStore, waitUntil, waitUntilPersisted} from '../support/phone';

let phone;
let app;

const listStoredBodies = () =>
  [...getServerMember(phone).messages.values()].map(({body}) => body);
const listStatuses = () =>
  app.select(selectMessages, FAKE_CHAT_ID).map(({status}) => status ?? 'sent');
const isMessageRequest = ({path}) => path.startsWith('/messages/');
const sendText = body =>
  app.dispatch(sendMessage({chatId: FAKE_CHAT_ID, body}));
const waitForStatuses = statuses =>
  waitUntil(() => expect(listStatuses()).toEqual(statuses));

function respondToMessagesWith(response) {
  phone.server.intercept = request =>
    isMessageRequest(request) ? response : null;
}

function storeNotification() {
  getServerMember(phone).notifications.push({
    id: 'notification',
    type: 'message',
    refId: FAKE_CHAT_ID,
    actor: FAKE_FRIEND,
    preview: 'See you at six',
    read: false,
    createdAt: '2027-01-13T03:00:00Z',
  });
}

async function pushNotification() {
  storeNotification();
  phone.device.update({
    pushEvent: {
      name: 'notification',
      data: {type: 'message', refId: FAKE_CHAT_ID},
    },
  });
  await waitUntil(() =>
    expect(app.select(selectUnreadNotificationCount)).toBe(1),
  );
}

beforeEach(async () => {
  ({phone, app} = await launchSignedIn());
});

describe('outbox', () => {
  test('sends offline messages in order after a restart and a reconnect', async () => {
    phone.device.update({isAirplaneMode: true});
    ['one', 'two', 'three'].forEach(sendText);
    await waitUntilPersisted(phone, 'three');
    app.stop();
    app = await launchStore(phone);
    expect(listStatuses()).toEqual(['sending', 'sending', 'sending']);

    phone.device.update({isAirplaneMode: false});

    await waitUntil(() =>
      expect(listStoredBodies()).toEqual(['one', 'two', 'three']),
    );
  });

  test('repeats a message whose response was lost under the same id', async () => {
    phone.server.intercept = (request, handleRequest) => {
      if (!isMessageRequest(request)) {
        return null;
      }
      phone.server.intercept = null;
      handleRequest(request);
      return {status: 504};
    };

    sendText('once');

    await waitForStatuses(['sent']);
    expect(listStoredBodies()).toEqual(['once']);
  });

  test('fails after three retries', async () => {
    respondToMessagesWith({status: 503});

    sendText('hello');

    await waitForStatuses(['failed']);
    expect(phone.server.requests.filter(isMessageRequest)).toHaveLength(4);
  }, 15000);

  describe('after a refusal', () => {
    beforeEach(async () => {
      respondToMessagesWith(
        buildErrorResponse(403, 'not_friends', 'Only friends can message.'),
      );
      sendText('hello');
      await waitForStatuses(['failed']);
      phone.server.intercept = null;
    });

    test('resends on request', async () => {
      app.dispatch(resendMessage(app.select(selectOutbox)[0]));

      await waitForStatuses(['sent']);
    });

    test('discards on request', () => {
      app.dispatch(discardMessage(app.select(selectOutbox)[0]));

      expect(listStatuses()).toEqual([]);
    });

    test('keeps nothing after sign-out', async () => {
      app.dispatch(signOut());

      await waitForStatuses([]);
    });
  });
});

describe('notifications', () => {
  const getTray = () => phone.device.getState().systemNotifications;

  test('a pushed message shows a system notification', async () => {
    await pushNotification();

    await waitUntil(() =>
      expect(getTray()).toMatchObject([
        {title: 'Message from Nok', body: 'See you at six'},
      ]),
    );
  });

  test('a message in the open chat shows none', async () => {
    app.dispatch(openChat(FAKE_CHAT_ID));

    await pushNotification();

    expect(getTray()).toEqual([]);
  });

  test('the list fills on refresh without any push', async () => {
    storeNotification();

    app.dispatch(refreshContent());

    await waitUntil(() =>
      expect(app.select(selectUnreadNotificationCount)).toBe(1),
    );
  });

  test('sign-out clears the tray', async () => {
    await pushNotification();
    await waitUntil(() => expect(getTray()).toHaveLength(1));

    app.dispatch(signOut());

    await waitUntil(() => expect(getTray()).toEqual([]));
  });
});
