import {useState} from 'react';
import {DeviceControls} from './DeviceControls';
import {FriendControls} from './FriendControls';
import {LinkControls} from './LinkControls';
import {SpeechControls} from './SpeechControls';
import {TrailReplay} from './TrailReplay';
import {useDeviceState} from './useDeviceState';
import {useMailbox} from './useMailbox';

const VISIBLE_MESSAGE_COUNT = 4;
const MAX_HANDOFF_LENGTH = 400;

/** The phone frame beside the control panel. The frame gives the app its own window size. */
export function Workbench({device}) {
  const [launchCount, setLaunchCount] = useState(0);
  const {lastHandoff, isKeptAwake, isServiceRunning, vibrationCount} =
    useDeviceState(device);
  const messages = useMailbox() ?? [];

  return (
    <div className="workbench">
      <iframe key={launchCount} title="Longtail" src="/?frame" />
      <aside className="panel">
        <h1>Longtail preview</h1>
        <section>
          <h2>Mailbox</h2>
          {messages.length === 0 && (
            <p>Sign in with any address. Its code arrives here.</p>
          )}
          {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(message => (
            <p key={message.id}>
              <strong>{message.subject}</strong>
              <small>{message.to}</small>
            </p>
          ))}
        </section>
        <section>
          <h2>Device</h2>
          <DeviceControls device={device} />
          <button onClick={() => setLaunchCount(launchCount + 1)}>
            Restart the app
          </button>
        </section>
        <section>
          <h2>Links</h2>
          <LinkControls device={device} />
        </section>
        <section>
          <h2>Speech</h2>
          <SpeechControls device={device} />
        </section>
        <section>
          <h2>Community</h2>
          <FriendControls device={device} />
        </section>
        <section>
          <h2>Trail replay</h2>
          <TrailReplay device={device} />
          <p>
            <small>
              Screen kept awake: {isKeptAwake ? 'yes' : 'no'} · Recording
              service: {isServiceRunning ? 'on' : 'off'} · Vibrations:{' '}
              {vibrationCount}
            </small>
          </p>
        </section>
        {lastHandoff && (
          <section>
            <h2>Handed to another app</h2>
            <p>
              <strong>{lastHandoff.type}</strong>
              <small>{lastHandoff.value?.slice(0, MAX_HANDOFF_LENGTH)}</small>
            </p>
          </section>
        )}
      </aside>
    </div>
  );
}
