import templateList from '../../commands/manage/kinds/templates';
import { templateFields, TEMPLATES_NEED } from '../../commands/templates';
import useAccount from '../../hooks/useAccount';
import useSiteList from '../../hooks/useSiteList';
import { EmptyState, ErrorState, ListRow, Section, Sheet, Skeleton } from '../common';
import ProPrompt from './ProPrompt';

function Choices({ accountId, onPick }) {
  const { items, isLoading, error, refresh } = useSiteList(templateList, { accountId });
  if (isLoading) return <Skeleton rows={2} />;
  if (error) return <ErrorState message={error.message} onRetry={refresh} />;
  if (!items.length) {
    const message = 'Choose Save as template in any post, or make one under Manage.';
    return <EmptyState icon={templateList.icon} title="No templates yet" message={message} />;
  }
  return (
    <Section>
      {items.map((item) => (
        <ListRow key={item.id} {...templateList.rowOf(item)} onPress={() => onPick(templateFields(item))} />
      ))}
    </Section>
  );
}

/** `onPick` gets the template's `{ title, lexical, tags }`, and the sheet closes. */
export default function TemplatePickerSheet({ visible, onClose, accountId, onPick }) {
  const { isPro } = useAccount();

  function pick(fields) {
    onClose();
    onPick(fields);
  }

  return (
    <Sheet visible={visible} title="Start from a template" onClose={onClose}>
      {isPro ? <Choices accountId={accountId} onPick={pick} /> : <ProPrompt feature={TEMPLATES_NEED} />}
    </Sheet>
  );
}
