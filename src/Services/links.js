import qs from 'qs';

/** Returns the link that opens the phone's own map app with directions. */
export function buildDirectionsUrl({lat, lng}, platform) {
  return platform === 'ios'
    ? `https://maps.apple.com/?${qs.stringify({daddr: `${lat},${lng}`})}`
    : `https://www.google.com/maps/dir/?${qs.stringify({api: 1, destination: `${lat},${lng}`})}`;
}

/** Returns a map link that opens on any phone or computer. */
export function buildMapUrl({lat, lng}) {
  return `https://www.openstreetmap.org/?${qs.stringify({mlat: lat, mlon: lng, zoom: 17})}`;
}

export function buildPhoneUrl(phone) {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

export function getHostName(url) {
  return url.replace(/^https?:\/\/(www\.)?/, '').split(/[/?#]/)[0];
}
