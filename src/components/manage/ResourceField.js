import { ChoiceGroup, FormField, SwitchRow } from '../common';
import CheckGroup from './CheckGroup';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const TEXT_INPUTS = {
  text: {},
  lines: { multiline: true },
  verbatim: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email' },
  price: { inputMode: 'decimal' },
  count: { inputMode: 'numeric' },
};

const NO_OPTIONS = 'No choices have come from the site yet.';

const CONTROLS = { switch: SwitchRow, choice: ChoiceGroup, choices: CheckGroup };

/** One field of a description (commands/manage/fields.js) as a control of the kit. */
export default function ResourceField({ control, field, readOnly }) {
  const { name, label, hint, options, type = 'text' } = field;
  const isLocked = Boolean(readOnly || field.locked);
  const look = CONTROLS[type]
    ? { as: CONTROLS[type], options, disabled: isLocked }
    : { ...TEXT_INPUTS[type], readOnly: isLocked };
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      hint={hint || (options?.length === 0 ? NO_OPTIONS : undefined)}
      {...look}
    />
  );
}
