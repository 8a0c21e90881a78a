/** A track's file has one encoded point per line, so that recording a point only appends. */
import {MEMBER_DIRECTORY} from '../imageStorage';
import {decodePoint, encodePoint} from './points';

/** `trackId` is the id of a ride, which its recording already has, or of an imported route. */
export const getTrackPath = trackId =>
  `${MEMBER_DIRECTORY}/tracks/${trackId}.jsonl`;

// The line break comes first, so that a write cut short by a kill cannot damage the next point.
const formatLine = point => `\n${JSON.stringify(encodePoint(point))}`;

export function appendPoint(fileSystem, path, point) {
  return fileSystem.appendText(path, formatLine(point));
}

/** Replaces the file whole, so that a kill cannot leave half of a track. */
export async function writePoints(fileSystem, path, points) {
  const partialPath = `${path}.partial`;
  await fileSystem.writeText(partialPath, points.map(formatLine).join(''));
  await fileSystem.remove(path);
  await fileSystem.move(partialPath, path);
}

/** Returns no points for a missing file, and skips a line that was cut short. */
export async function readPoints(fileSystem, path) {
  if (!(await fileSystem.exists(path))) {
    return [];
  }
  return (await fileSystem.readText(path))
    .split('\n')
    .filter(line => line.startsWith('[') && line.endsWith(']'))
    .map(line => decodePoint(JSON.parse(line)));
}
