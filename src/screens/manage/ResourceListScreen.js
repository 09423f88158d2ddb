import { kindNamed } from '../../commands/manage/kinds';
import PageList from '../../components/manage/PageList';
import ResourceGate from '../../components/manage/ResourceGate';
import ResourceList from '../../components/manage/ResourceList';

export default function ResourceListScreen({ route }) {
  const source = kindNamed(route.params?.kind);
  const List = source?.kind === 'pages' ? PageList : ResourceList;
  return (
    <ResourceGate source={source}>
      {(account) => <List key={source.kind} source={source} accountId={account.id} />}
    </ResourceGate>
  );
}
