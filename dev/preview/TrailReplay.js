import {useEffect, useEffectEvent, useState} from 'react';

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  interpolatePosition,
  measureBearingDeg,
} from '../../src/Services/Tracks/geometry';
import {decodePoint, measureLine} from '../../src/Services/Tracks/points';
import {buildProfile, getSampleAt} from '../../src/Services/Tracks/profile';

const TICK_MS = 250;
const SPEEDS_KMH = [4, 10, 20, 40];
const TIME_SCALES = [1, 5, 20];
const MAX_WANDER_M = 150;

function useTrails() {
  const [trails, setTrails] = useState([]);
  useEffect(() => {
    fetch('/api/v1/regions/phuket/catalog')
      .then(response => response.json())
      .then(catalog => setTrails(catalog.trails ?? []));
  }, []);
  return trails;
}

/** Returns the position at `distanceM` along the trail, moved `wanderM` towards `wanderBearingDeg`. */
function getReplayPosition({
  line,
  profile,
  distanceM,
  wanderM,
  wanderBearingDeg,
}) {
  const {lat, lng} = interpolatePosition(line, distanceM);
  const angle = wanderBearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: lat + (wanderM * Math.cos(angle)) / METRES_PER_DEGREE,
    lng: lng + (wanderM * Math.sin(angle)) / METRES_PER_DEGREE,
    elevationM: getSampleAt(profile, distanceM).elevationM,
  };
}

/** Moves `stepM`: sideways while wandering, then back, and otherwise along the trail. */
function advanceReplay(replay, stepM, isWandering) {
  const {line, distanceM, wanderM} = replay;
  if (isWandering || wanderM > 0) {
    const bearingDeg = measureBearingDeg(
      interpolatePosition(line, distanceM - 50),
      interpolatePosition(line, distanceM + 50),
    );
    const nextWanderM = wanderM + (isWandering ? stepM : -stepM);
    return {
      ...replay,
      wanderM: Math.min(Math.max(nextWanderM, 0), MAX_WANDER_M),
      wanderBearingDeg: bearingDeg + 90,
    };
  }
  return {
    ...replay,
    distanceM: Math.min(distanceM + stepM, line.at(-1).distanceM),
  };
}

function NumberSelect({label, values, unit, value, onChange}) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(Number(event.target.value))}>
        {values.map(option => (
          <option key={option} value={option}>
            {option}
            {unit}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Moves the device along a trail. Fast-forwarding advances its clock too, so speeds stay real. */
export function TrailReplay({device}) {
  const trails = useTrails();
  const [replay, setReplay] = useState(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isWandering, setIsWandering] = useState(false);
  const [speedKmh, setSpeedKmh] = useState(10);
  const [timeScale, setTimeScale] = useState(5);

  function chooseTrail({target: {value: trailId}}) {
    const {geometry} = trails.find(trail => trail.id === trailId);
    const line = measureLine(geometry.map(decodePoint));
    const start = {
      line,
      profile: buildProfile(line),
      distanceM: 0,
      wanderM: 0,
      wanderBearingDeg: 0,
    };
    setReplay(start);
    device.update({position: getReplayPosition(start)});
  }

  const handleTick = useEffectEvent(() => {
    const speedMps = speedKmh / 3.6;
    const next = advanceReplay(
      replay,
      (speedMps * timeScale * TICK_MS) / 1000,
      isWandering,
    );
    setReplay(next);
    setIsPlaying(next.distanceM < next.line.at(-1).distanceM);
    device.update({
      position: {...getReplayPosition(next), speedMps},
      clockOffsetMs:
        device.getState().clockOffsetMs + (timeScale - 1) * TICK_MS,
    });
  });

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const intervalId = setInterval(handleTick, TICK_MS);
    return () => {
      clearInterval(intervalId);
      device.update({position: {...device.getState().position, speedMps: 0}});
    };
  }, [device, isPlaying]);

  return (
    <>
      <label>
        Trail
        <select defaultValue="" onChange={chooseTrail}>
          <option value="" hidden>
            Choose a trail
          </option>
          {trails.map(({id, name}) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <NumberSelect
        label="Speed"
        values={SPEEDS_KMH}
        unit=" km/h"
        value={speedKmh}
        onChange={setSpeedKmh}
      />
      <NumberSelect
        label="Fast-forward"
        values={TIME_SCALES}
        unit="×"
        value={timeScale}
        onChange={setTimeScale}
      />
      <label>
        Wander off the trail
        <input
          type="checkbox"
          checked={isWandering}
          onChange={event => setIsWandering(event.target.checked)}
        />
      </label>
      <button disabled={!replay} onClick={() => setIsPlaying(!isPlaying)}>
        {isPlaying ? 'Pause the replay' : 'Play the replay'}
      </button>
    </>
  );
}
