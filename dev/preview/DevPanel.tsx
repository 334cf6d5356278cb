import { type ReactElement, useState } from 'react';

import { AI_OUTCOMES } from '../../server/dev/fakeAiResults';
import { BILLING_OUTCOMES } from '../fakes/fakeBilling';
import type { DevControls } from './previewServices';

interface OutcomeSelectProps<Outcome> {
  label: string;
  outcomes: readonly Outcome[];
  onChange(outcome: Outcome): void;
}

function OutcomeSelect<Outcome extends string>({
  label,
  outcomes,
  onChange,
}: OutcomeSelectProps<Outcome>): ReactElement {
  return (
    <label>
      {label}
      <select onChange={event => onChange(event.target.value as Outcome)}>
        {outcomes.map(outcome => (
          <option key={outcome}>{outcome}</option>
        ))}
      </select>
    </label>
  );
}

interface ToggleProps {
  label: string;
  onChange(isChecked: boolean): void;
}

function Toggle({ label, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export interface DevPanelProps {
  controls: DevControls;
}

export function DevPanel({ controls }: DevPanelProps): ReactElement {
  const [signInCode, setSignInCode] = useState('');

  function showSignInCode(): void {
    controls.getLastSignInCode().then(
      code => setSignInCode(code ?? 'No code has been sent'),
      () => setSignInCode('The server is not running'),
    );
  }

  return (
    <>
      <h2>Dev controls</h2>
      <OutcomeSelect label="Billing outcome" outcomes={BILLING_OUTCOMES} onChange={controls.billing.setOutcome} />
      <OutcomeSelect label="AI outcome" outcomes={AI_OUTCOMES} onChange={controls.setAiOutcome} />
      <Toggle label="Airplane mode" onChange={isOffline => controls.connectivity.setConnected(!isOffline)} />
      <Toggle label="Disk full" onChange={controls.keyValueStorage.setDiskFull} />
      <Toggle label="Keyboard up" onChange={controls.keyboard.setVisible} />
      <button onClick={controls.billing.approvePendingPurchases}>Approve pending purchases</button>
      <button onClick={() => controls.seedLibrary().then(() => location.reload())}>Load the sample library</button>
      <button onClick={showSignInCode}>Show the last sign-in code</button>
      <output>{signInCode}</output>
    </>
  );
}
