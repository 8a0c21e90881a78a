import {ROUTES} from './routeNames';

/** Returns `{title, body}` for the list and for the system notification. */
export function describeNotification({type, actor, preview}, t) {
  return {
    title: t(`notifications.types.${type}`, {name: actor.displayName}),
    body: preview || (type === 'message' ? t('chats.attachment') : ''),
  };
}

/** Returns the arguments of `navigate` that open the notification's subject. */
export function getSubjectRoute({type, refId}) {
  switch (type) {
    case 'message':
      return [ROUTES.CHAT, {chatId: refId}];
    case 'answer':
      return [ROUTES.QUESTION, {questionId: refId}];
    default:
      return [ROUTES.FRIENDS];
  }
}
