import { FormField } from '../common';

const KINDS = {
  adminKey: { label: 'Admin API key', hint: 'In Ghost, open Settings › Integrations › Add custom integration.' },
  staffToken: { label: 'Staff token', hint: 'In Ghost, open Your profile › Staff access token.' },
};

/** A key is not a login, so password managers are asked to leave it alone. */
export default function CredentialField({ name, note, ...props }) {
  const { label, hint } = KINDS[name];
  return (
    <FormField
      name={name}
      label={label}
      hint={note ? `${note} ${hint}` : hint}
      placeholder="id:secret"
      secure
      autoComplete="off"
      importantForAutofill="no"
      {...props}
    />
  );
}
