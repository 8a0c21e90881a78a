import {ROUTES} from '../Services/routeNames';

const LINK_PATTERN = /^longtail:\/\/(\w+)\/([\w-]+)\/?(?:[?#].*)?$/i;
const TARGETS = new Map([
  ['places', {name: ROUTES.PLACE_DETAIL, idParam: 'placeId'}],
  ['trails', {name: ROUTES.TRAIL_DETAIL, idParam: 'trailId'}],
  ['events', {name: ROUTES.EVENT_DETAIL, idParam: 'eventId'}],
  ['chats', {name: ROUTES.CHAT, idParam: 'chatId'}],
]);

/** Returns the route `{name, params}` of `longtail://<collection>/<id>`, or null for any other `url`. */
export function parseAppLink(url) {
  const [, collection, id] = url.match(LINK_PATTERN) ?? [];
  const target = TARGETS.get(collection?.toLowerCase());
  return target ? {name: target.name, params: {[target.idParam]: id}} : null;
}
