import type { ReactElement } from 'react';
import { LOCATION_PERMISSIONS, POSITIONS } from '../../stand-ins/location';
import { CLOCKS, type PanelState } from './panelState';

interface StateControlsProps {
  state: PanelState;
  onChange(changes: Partial<PanelState>): void;
}

export function StateControls({
  state,
  onChange,
}: StateControlsProps): ReactElement {
  const renderSelect = (
    label: string,
    key: keyof PanelState,
    values: readonly string[],
  ) => (
    <label>
      {label}
      <select
        value={String(state[key])}
        onChange={event => onChange({ [key]: event.target.value })}
      >
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
  const renderCheckbox = (label: string, key: keyof PanelState) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={Boolean(state[key])}
        onChange={event => onChange({ [key]: event.target.checked })}
      />
    </label>
  );

  return (
    <>
      <section>
        <h2>Phone</h2>
        {renderSelect('Position', 'position', Object.keys(POSITIONS))}
        {renderSelect('Permission', 'permission', LOCATION_PERMISSIONS)}
        {renderSelect('Clock', 'clock', Object.keys(CLOCKS))}
        {renderSelect('Width', 'width', ['390', '320'])}
        {renderSelect('Text size', 'textSize', ['100%', '200%'])}
        {renderCheckbox('Connected', 'isConnected')}
      </section>
      <section>
        <h2>Server</h2>
        {renderSelect('API', 'server', ['real', 'fake'])}
        {renderSelect('Routing', 'routing', ['api', 'fake', 'failing'])}
        {state.server === 'fake' && (
          <>
            {renderSelect('Delay (ms)', 'delayMs', ['0', '3000', '10000'])}
            {renderCheckbox('Server offline', 'isServerOffline')}
            {renderCheckbox('Refuse staff writes (403)', 'isForbidden')}
          </>
        )}
      </section>
    </>
  );
}
