import { safeUrl } from '../../../content';
import { FormField } from '../../common';

// A post from the site may link to "#notes" or "/about/", and the writer may too.
export const linkAddress = (typed) => (/^(#|\/(?!\/))[^\s\\]*$/.test(typed.trim()) ? typed.trim() : safeUrl(typed));

export default function AddressField({ control, accepts, ...props }) {
  return (
    <FormField
      control={control}
      name="url"
      rules={{ validate: (typed) => accepts(typed) || 'Enter a web address, such as example.com/page.' }}
      label="Link address"
      placeholder="example.com/page"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      autoFocus
      {...props}
    />
  );
}
