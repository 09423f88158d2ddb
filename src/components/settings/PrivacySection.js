import { useSelector } from 'react-redux';

import { setCrashReporting } from '../../commands/preferences';
import useAction from '../../hooks/useAction';
import { selectSettings } from '../../store/sessionSlice';
import { Section, SwitchRow } from '../common';

export default function PrivacySection() {
  const { attempt } = useAction();
  const { crashReporting } = useSelector(selectSettings);
  return (
    <Section title="Privacy" hint="No ads, no advertising ID and no usage analytics.">
      <SwitchRow
        label="Crash reporting"
        hint="Notes where the app failed in this phone's log, without your words or keys."
        value={crashReporting}
        onChange={(isOn) => attempt(setCrashReporting, { isOn })}
      />
    </Section>
  );
}
