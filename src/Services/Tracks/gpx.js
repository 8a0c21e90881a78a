import {splitSegments} from './points';

export const GPX_MIME_TYPE = 'application/gpx+xml';
export const MAX_GPX_BYTE_COUNT = 20 * 1024 * 1024;

const XML_ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

const escapeXml = text => text.replace(/[&<>]/g, match => XML_ESCAPES[match]);

function formatPoint({lat, lng, elevationM, timeMs}) {
  const elevation = elevationM === null ? '' : `<ele>${elevationM}</ele>`;
  const time =
    timeMs === null ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;
  return `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${elevation}${time}</trkpt>`;
}

/** Returns a GPX 1.1 document with one track segment per stretch between pauses. */
export function formatGpx({name, activity}, points) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Longtail" xmlns="http://www.topografix.com/GPX/1/1">',
    `<trk><name>${escapeXml(name)}</name><type>${activity}</type>`,
    ...splitSegments(points).map(
      segment => `<trkseg>\n${segment.map(formatPoint).join('\n')}\n</trkseg>`,
    ),
    '</trk></gpx>',
  ].join('\n');
}

export function getGpxFileName(name) {
  const stem = name.replace(/[\s/\\:*?"<>|#%.]+/g, '-').replace(/^-|-$/g, '');
  return `${stem || 'ride'}.gpx`;
}
