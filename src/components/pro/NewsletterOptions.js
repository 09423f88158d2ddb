import { View } from 'react-native';

import { choicesOf, optionsOf } from '../../commands/manage/fields';
import newsletterList, { activeNewsletters } from '../../commands/manage/kinds/newsletters';
import { mailWarning } from '../../commands/manage/siteSetup';
import useAccount from '../../hooks/useAccount';
import useSiteList from '../../hooks/useSiteList';
import useSiteSetup from '../../hooks/useSiteSetup';
import useUpgrade from '../../hooks/useUpgrade';
import { ChoiceGroup, Notice, SwitchRow } from '../common';

const AUDIENCES = { all: 'All subscribers', 'status:free': 'Free members', 'status:-free': 'Paying members' };

const DELIVERIES = [
  { value: false, label: 'E-mail and site' },
  { value: true, label: 'E-mail only' },
];

const named = ({ id, slug, name }) => ({ id, slug, name });

function whyUnavailable({ isLoading, error }) {
  if (isLoading) return "Looking up the site's newsletters…";
  return error ? `The newsletters are not on this phone yet. ${error.message}` : 'This site has no active newsletter.';
}

/** `value` is null, or `{ id, slug, name, segment, emailOnly }`. */
export default function NewsletterOptions({ accountId, value, onChange }) {
  const { isPro } = useAccount();
  const upgrade = useUpgrade('Sending a newsletter');
  const list = useSiteList(newsletterList, { accountId: isPro ? accountId : null });
  const warning = mailWarning(useSiteSetup(isPro ? accountId : null));
  const newsletters = activeNewsletters(list.items);
  const isUnavailable = isPro && !value && !newsletters.length;
  const isChosenGone = value && list.items.length > 0 && !newsletters.some(({ id }) => id === value.id);

  function toggle(isOn) {
    if (!isOn) onChange(null);
    else if (isPro) onChange({ ...named(newsletters[0]), segment: 'all', emailOnly: false });
    else upgrade();
  }

  const change = (changes) => onChange({ ...value, ...changes });
  const hint = isUnavailable ? whyUnavailable(list) : 'E-mails this post to your subscribers.';

  return (
    <View className="gap-4">
      <SwitchRow
        label="Send as newsletter"
        hint={isPro ? hint : 'Needs Pro.'}
        value={Boolean(value)}
        disabled={isUnavailable}
        onChange={toggle}
      />
      {value ? (
        <>
          {warning ? <Notice tone="warning" message={warning} /> : null}
          <ChoiceGroup
            label="Newsletter"
            options={optionsOf(list.items.length ? newsletters : [value])}
            value={value.id}
            error={isChosenGone ? `${value.name} has been archived. Choose another.` : undefined}
            onChange={(id) => change(named(newsletters.find((each) => each.id === id) ?? value))}
          />
          <ChoiceGroup
            label="Audience"
            options={choicesOf({ ...AUDIENCES, [value.segment]: AUDIENCES[value.segment] ?? 'As set on the site' })}
            value={value.segment}
            onChange={(segment) => change({ segment })}
          />
          <ChoiceGroup
            label="Delivery"
            options={DELIVERIES}
            value={Boolean(value.emailOnly)}
            onChange={(emailOnly) => change({ emailOnly })}
          />
        </>
      ) : null}
    </View>
  );
}
