/** The fake API's rides and trail tips. */

function listRides({rides}) {
  return [...rides].map(([id, {points: _points, ...ride}]) => ({id, ...ride}));
}

function listTips({profile, tips}) {
  return [...tips].map(([id, tip]) => ({
    id,
    author: profile,
    createdAt: profile.createdAt,
    ...tip,
  }));
}

export function handleTrailRecordRequest({method, path, body}, member) {
  const [, resource, id] = path.split('/');
  const isRide = resource === 'rides';
  const records = isRide ? member.rides : member.tips;
  if (method === 'GET' && id) {
    return {status: 200, data: {points: records.get(id).points}};
  }
  if (method === 'GET') {
    return {
      status: 200,
      data: {items: isRide ? listRides(member) : listTips(member)},
    };
  }
  if (method === 'DELETE') {
    records.delete(id);
  } else if (isRide) {
    records.set(id, {...body, points: body.points ?? records.get(id).points});
  } else {
    records.set(id, body);
  }
  return {status: 204};
}

export function listTrailTips({path}, membersByEmail) {
  const [, , trailId] = path.split('/');
  const items = [...membersByEmail.values()]
    .flatMap(listTips)
    .filter(tip => tip.trailId === trailId);
  return {status: 200, data: {items, nextCursor: null}};
}
