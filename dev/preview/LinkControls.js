import {useState} from 'react';

/** Opens a `longtail://` link as another app would. */
export function LinkControls({device}) {
  const [url, setUrl] = useState('longtail://places/big-buddha');

  return (
    <>
      <label>
        Link
        <input value={url} onChange={event => setUrl(event.target.value)} />
      </label>
      <button onClick={() => device.update({incomingUrl: url})}>
        Open the link
      </button>
    </>
  );
}
