import {type ReactElement, useEffect, useState} from 'react';
import type {IncomingContent, PickerResult} from '../../src/services/types';
import type {FakeDevice} from '../device/fakeDevice';
import {createPictureContent} from '../device/pictureContent';
import {SAMPLE_TEXTS} from '../sampleTexts';
import {SCENARIOS} from '../scenarios/scenarios';

const CLIPBOARD_SAMPLES: Record<string, IncomingContent> = {
  'Simplified text': {type: 'text', text: SAMPLE_TEXTS.simplified},
  'Traditional text': {type: 'text', text: SAMPLE_TEXTS.traditional},
  'Cantonese text': {type: 'text', text: SAMPLE_TEXTS.cantonese},
  Screenshot: createPictureContent('twoLines'),
};

const PICKER_RESULTS: Record<string, PickerResult> = {
  'A menu': createPictureContent('menu'),
  'A chat': createPictureContent('chat'),
  'A vertical page': createPictureContent('vertical'),
  'A picture with no text': createPictureContent('noText'),
  'Permission denied': {type: 'denied'},
  'No camera': {type: 'noCamera'},
  Cancelled: {type: 'cancelled'},
};

interface PreviewControlsProps {
  device: FakeDevice;
  scenarioName: string;
}

export function PreviewControls({
  device,
  scenarioName,
}: PreviewControlsProps): ReactElement {
  const [status, setStatus] = useState('');

  useEffect(() => {
    device.onSystemRequest = setStatus;
  }, [device]);

  function copySample(label: string): void {
    device.clipboardContent = CLIPBOARD_SAMPLES[label];
    setStatus(`${label} copied. Now tap Paste.`);
  }

  return (
    <>
      <h1>Headnote preview</h1>
      <h2>Copy a sample, or any text of your own</h2>
      <div className="buttons">
        {Object.keys(CLIPBOARD_SAMPLES).map(label => (
          <button key={label} onClick={() => copySample(label)}>
            {label}
          </button>
        ))}
      </div>
      <output>{status}</output>
      <label>
        <h2>Camera and Photo return</h2>
        <select
          onChange={event => {
            device.pickerResult = PICKER_RESULTS[event.target.value];
          }}
        >
          {Object.keys(PICKER_RESULTS).map(label => (
            <option key={label}>{label}</option>
          ))}
        </select>
      </label>
      <p>
        Text recognition is simulated here: it reads only these sample pictures.
      </p>
      <h2>Phone</h2>
      <div className="buttons">
        <button
          onClick={() =>
            device.shareContent({type: 'text', text: SAMPLE_TEXTS.notice})
          }
        >
          Receive shared text
        </button>
        <label>
          <input
            type="checkbox"
            onChange={event => {
              device.isDiskFull = event.target.checked;
            }}
          />{' '}
          Storage full
        </label>
      </div>
      <label>
        <h2>Scenario</h2>
        <select
          value={scenarioName}
          onChange={event =>
            window.location.assign(`?scenario=${event.target.value}`)
          }
        >
          <option value="">None: your own data</option>
          {Object.keys(SCENARIOS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </>
  );
}
